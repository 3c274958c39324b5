import { call } from '@/api/client';
import { serverQuery } from '@/api/queries';
import * as bigScreen from '@fcl/core/protocol/bigScreen';

export const bigScreenLinkQuery = (leagueId: string) =>
  serverQuery(bigScreen.getBigScreenLink, { params: { leagueId } });

export const makeBigScreenLink = (leagueId: string) =>
  call(bigScreen.makeBigScreenLink, { params: { leagueId } });

export const showInviteOnBigScreen = (leagueId: string, showsInvite: boolean) =>
  call(bigScreen.changeBigScreenLink, { params: { leagueId }, body: { showsInvite } });

export const withdrawBigScreenLink = (leagueId: string) =>
  call(bigScreen.withdrawBigScreenLink, { params: { leagueId } });
