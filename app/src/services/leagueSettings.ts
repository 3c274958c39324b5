import { call } from '@/api/client';
import * as api from '@fcl/core/protocol/leagueSettings';

type Settings = Partial<api.LeagueSettings>;

export const saveSettings = (leagueId: string, changes: Settings, seen: Settings) =>
  call(api.saveSettings, { params: { leagueId }, body: { ...changes, seen } });

export const rollDraftOrder = (leagueId: string, seen: api.LeagueSettings['order']) =>
  call(api.rollDraftOrder, { params: { leagueId }, body: { seen } });
