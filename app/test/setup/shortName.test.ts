import { suggestShortName, teamForm } from '../../src/screens/Team/teamForm';

test.each([
  ['Praia', 'PRA'],
  ['vila nova', 'VIN'],
  ['Team 2', 'TE2'],
  ['São João da Barra', 'SJD'],
  ['A\u0301guia', 'ÁGU'],
  ['Os "Leões"', 'OSL'],
  ['A', 'A'],
  ['ßß', 'SSS'],
])('%s is shortened to %s, which the form accepts', (name, shortName) => {
  expect(suggestShortName(name)).toBe(shortName);
  expect(teamForm.shape.shortName.parse(shortName)).toBe(shortName);
});
