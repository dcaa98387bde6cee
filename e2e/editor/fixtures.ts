import {
  aChampionship,
  aGroup,
  aMatch,
  anAthlete,
  aTeam,
  signIn,
  test as base,
} from '../support';
import { reportPage } from './reportPage';

const HOME = ['Gato', 'Caio', 'Duda', 'Tico', 'Léo', 'Nando', 'Zeca'];
const AWAY = ['Muralha', 'Rafa', 'Beto', 'Juca', 'Kiko', 'Didi', 'Nino'];
const NUMBERS = [12, 3, 5, 7, 8, 9, 11];

/** Vila Nova v Praia FC, in a championship of four. Each squad's first athlete keeps goal. */
export const seedMatch = async (
  owner,
  { homeNames = HOME, awayNames = AWAY, homeTeam = {}, awayTeam = {} } = {},
) => {
  const group = aGroup({ modality: 'society' });
  const teams = [
    { name: 'Vila Nova', shortName: 'VIL', color: '#22C55E', ...homeTeam },
    { name: 'Praia FC', shortName: 'PRA', color: '#38BDF8', ...awayTeam },
    { name: 'Unidos', shortName: 'UNI', color: '#F472B6' },
    { name: 'Ferro', shortName: 'FER', color: '#F97316' },
  ].map(fields => aTeam(group, fields));
  const [home, away] = teams;
  const squad = (team, names) =>
    names.map((name, index) =>
      anAthlete(team, {
        name,
        number: NUMBERS[index] ?? index + 6,
        position: index ? null : 'GK',
      }),
    );
  const athletes = [...squad(home, homeNames), ...squad(away, awayNames)];
  const championship = aChampionship(teams, { name: 'Sunday League' });
  const match = aMatch(championship, home, away);
  await owner.saveAll({
    groups: [group],
    teams,
    athletes,
    championships: [championship],
    matches: [match],
  });
  const named = Object.fromEntries(
    athletes.map(athlete => [athlete.name, athlete]),
  );
  return { group, teams, home, away, named, championship, match };
};

export const test = base.extend<{
  league: Awaited<ReturnType<typeof seedMatch>>;
  /** The editor, open on the league's match. */
  report: ReturnType<typeof reportPage>;
}>({
  league: async ({ owner }, use) => use(await seedMatch(owner)),
  report: async ({ page, owner, league }, use) => {
    await signIn(page, owner);
    const report = reportPage(page);
    await report.open(league.match);
    await use(report);
  },
});

/** Ordinary and awkward data for the layout: 25 a side, long accented names, white and black. */
export const CROWDED = {
  homeTeam: {
    name: 'Associação Atlética São João da Boa Vista',
    shortName: 'SJBV',
    color: '#FFFFFF',
  },
  awayTeam: {
    name: 'Borussia Mönchengladbach Altherren 1900',
    shortName: 'BMG',
    color: '#000000',
  },
  homeNames: [
    ...HOME,
    ...Array.from(
      { length: 18 },
      (_, i) => `${['João Conceição', 'Wellington', 'Zé'][i % 3]} ${i}`,
    ),
  ],
  awayNames: [
    ...AWAY,
    ...Array.from(
      { length: 18 },
      (_, i) =>
        `${['Jürgen Müller-Lüdenscheidt', 'Błaszczykowski', 'Ødegaard'][i % 3]} ${i}`,
    ),
  ],
};

/** Full names as they are registered, with namesakes and shared surnames. */
export const SIXTEEN = {
  homeNames: [
    ...['Carlos Eduardo Lima', 'João Silva', 'José Silva', 'Paulinho'],
    ...['Paulinho', 'Wellington Nascimento', 'Rodrigo de Oliveira'],
    ...['Matheus Henrique', 'Matheus Carvalho', 'Alexandre Gonçalves'],
    ...['Thiago Albuquerque', 'Zé', 'Guilherme dos Santos', 'Bruno Costa'],
    ...['Washington Pereira', 'Leonardo Fernandes'],
  ],
  awayNames: [
    ...['Anderson Ribeiro', 'Gabriel Barbosa', 'Gabriel Monteiro', 'Rafa'],
    ...['Vinícius Cavalcanti', 'Pedro Henrique Alves', 'Lucas Teixeira'],
    ...['Fernando Rodrigues', 'Marcelo Vieira', 'Diego Souza', 'Didi'],
    ...['Everton Magalhães', 'André Luiz', 'Renato Figueiredo'],
    ...['Cristiano Almeida', 'Eduardo Martins'],
  ],
};
