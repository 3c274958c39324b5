import { updateTeam } from '@fcl/server/leagues/league';

/** Managers and their teams. The first names are as long as the rules allow. */
const NAMES = [
  ['Bartholomew Fothergi', 'Woolloomooloo Wicket Maidens I'],
  ['முத்துக்குமார்', 'சென்னை சேப்பாக்கம் சிங்கங்கள்'],
  ['प्रियंका चतुर्वेदी', 'मुंबई के धुरंधर बल्लेबाज़'],
  ['WWWWWWWWWWWWWWWWWWWW', 'Thiruvananthapuramthunderbolts'],
  ...['Asha', 'Ben', 'Chitra', 'Dev', 'Esha', 'Farid', 'Gita', 'Hari'].map((name) => [name]),
];

/** The options of a league of the most teams. */
export const largestLeague = async (server, rules = {}) => ({
  name: 'Wednesday Night Warriors Memorial Shield',
  managers: await Promise.all(NAMES.map(([name]) => server.addUser(name))),
  rules: { rosterSize: 14, starters: 11, ...rules },
});

export async function lengthenTeamNames(server, { managers }) {
  for (const [index, [, name]] of NAMES.entries())
    if (name) await updateTeam(server.db, managers[index].teamId, { name });
}
