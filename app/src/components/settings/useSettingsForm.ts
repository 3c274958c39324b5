import { UNCONFIRMED } from '@/api/ApiError';
import { type LeagueSetup, wordingFor } from '@/components/league/useLeagueSetup';
import { useForm } from '@/hooks/useForm';
import { saveSettings } from '@/services/leagueSettings';
import { describeSetting, settingLabel } from '@fcl/core/league/describeSettings';
import { type Control, lockReason } from '@fcl/core/league/locks';
import {
  applyChanges,
  differences,
  fitOrder,
  namesIn,
  pickSettings,
  settingsOf,
  tidySettings,
} from '@fcl/core/league/settings';
import { overwriteRefusal, settingsRefusal } from '@fcl/core/league/settingsRefusal';
import type { Player } from '@fcl/core/protocol/cricket';
import * as api from '@fcl/core/protocol/leagueSettings';

type Changes = Partial<api.LeagueSettings>;
export type SettingsForm = ReturnType<typeof useSettingsForm>;

const UNTOUCHED: Changes & { seen: Changes } = { seen: {} };

/** Holds only the settings that were touched, so that the rest keep following the server. */
export function useSettingsForm(setup: LeagueSetup, players?: readonly Player[]) {
  const { league, cricket } = setup;
  const facts = { ...league, ...cricket, players };
  const saved = settingsOf(league);
  const canEdit = (control: Control) => league.isCommissioner && !lockReason(control, league);
  const editsIn = ({ seen, ...touched }: typeof UNTOUCHED) =>
    fitOrder(differences(seen, tidySettings(touched)).to, league.teams);
  const changesIn = (edit: typeof UNTOUCHED) => {
    const edits = editsIn(edit);
    return pickSettings(edits, namesIn(edits).filter(canEdit));
  };

  const form = useForm({
    initial: UNTOUCHED,
    schema: api.saveSettings.body,
    check: (edit) => settingsRefusal(saved, applyChanges(saved, changesIn(edit), facts), facts),
    send: (edit) => saveSettings(league.id, changesIn(edit), edit.seen),
  });

  const changes = changesIn(form.values);
  const isWellFormed = (name: api.SettingName) =>
    api.leagueSettingsSchema.shape[name].safeParse(changes[name]).success;
  const wellFormed = pickSettings(changes, namesIn(changes).filter(isWellFormed));
  const preview = applyChanges(saved, wellFormed, facts);
  const values = {
    ...preview,
    ...pickSettings(
      changes,
      namesIn(changes).filter((name) => !isWellFormed(name)),
    ),
  };
  const errors = { ...settingsRefusal(saved, preview, facts)?.fields, ...form.errors };
  const replacing = namesIn(differences(saved, changes).to);
  const seen = fitOrder(form.values.seen, league.teams);
  const isDirty = namesIn(differences(saved, values).to).length > 0;
  // A save that got no answer shows itself in the reloaded settings.
  const hasArrived = form.serverError?.code === UNCONFIRMED.code && !isDirty;
  const dropped = namesIn(differences(saved, editsIn(form.values)).to).filter((name) => !canEdit(name));

  // Setting the well-formed values again clears their old errors, which an edit to another field may have mended.
  const set = (edits: Changes, madeFrom = saved) =>
    form.set({
      ...wellFormed,
      ...edits,
      seen: { ...seen, ...pickSettings(madeFrom, namesIn(edits)), ...pickSettings(seen, replacing) },
    });

  return {
    league,
    saved,
    /** As typed, right or wrong. */
    values,
    /** As they would be saved, leaving out what is half typed. */
    preview,
    errors,
    /** The labels of the settings that have an error. */
    faulty: namesIn(saved)
      .filter((name) => errors[name])
      .map(settingLabel),
    /** A failure that belongs to no field. */
    message: hasArrived || form.serverError?.code === 'changedElsewhere' ? undefined : form.message,
    conflict: form.isBusy ? null : overwriteRefusal(saved, { replacing, seen }, wordingFor(setup)),
    /** The labels of the settings whose unsaved edit was overtaken by a lock. */
    dropped: dropped.map(settingLabel),
    isDirty,
    isBusy: form.isBusy,
    isSaved: form.isSaved || hasArrived,
    canEdit,
    describe: (name: api.SettingName) => describeSetting(name, saved, wordingFor(setup)),
    field: <Name extends api.SettingName>(name: Name) => ({
      label: settingLabel(name),
      value: values[name],
      error: errors[name],
      onChange: (value: api.LeagueSettings[Name]) => set({ [name]: value }),
    }),
    /** An edit that began earlier, as in a sheet, names the settings that it was made from. */
    set,
    submit: form.submit,
    reset: form.reset,
    /** Accepts that saving will replace what was changed elsewhere. */
    keepMine: () => form.set({ seen: { ...seen, ...pickSettings(saved, replacing) } }),
  };
}
