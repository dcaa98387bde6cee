import { counted } from './setup';

export const pasteTexts = {
  open: 'Paste a list',
  list: 'List',
  example: 'Names from a chat, or cells from a spreadsheet',
  numbers: 'The numbers are',
  numberings: { places: 'Places in the list', shirts: 'Shirt numbers' },
  add: (athletes: number): string => `Add ${counted(athletes, 'athlete')}`,
  added: (athletes: number, leftOut: number): string =>
    `Added ${counted(athletes, 'athlete')}.${leftOut > 0 ? ` Left out ${counted(leftOut, 'row')}.` : ''}`,
  seeTiers: 'See the tiers',
  counts: {
    athletes: (count: number): string => `${count} new`,
    found: (count: number): string => `${count} already in the group`,
    teams: (count: number): string => counted(count, 'new team'),
    headings: (count: number): string => counted(count, 'heading'),
    problems: (count: number): string => `${counted(count, 'row')} left out`,
  },
  newTeam: (name: string): string => `${name} (new team)`,
  number: (number: number): string => `No. ${number}`,
  found: 'Already in the group',
  heading: 'Read as a heading, not a name',
  unreadColumns: 'These columns are not read',
  refusals: {
    tooLong: (rows: number): string =>
      `A list can have at most ${String(rows).replace(/\B(?=\d{3}$)/, ',')} rows. Paste it in parts.`,
    needsHeader:
      'It is not clear what each column holds. Add a first row that names them, such as Name, Team, Number.',
    noNameColumn: 'No column is headed Name or Player. Give the names one.',
    twoNameColumns:
      'More than one column holds names. Paste one at a time, or put them under each other.',
    quote: (near: string): string =>
      `A quotation mark is out of place, near: ${near}`,
  },
  causes: {
    longLine: 'This row is too long to be an athlete.',
    extraCells: 'This row has more cells than the header.',
    twoNames:
      'One name or two? Take out the comma, or give each a line of its own.',
    markedOut: 'Marked as out.',
    position: (typed: string): string =>
      `“${typed}” is not a position. Use GK, DEF, MID or FWD.`,
    team: (cause: string): string => `Team: ${cause}`,
    teamLimit: (tier: string, teams: number): string =>
      `No room for this team: the ${tier} tier includes ${teams} teams.`,
    ownerAddsTeams:
      "There is no such team, and only the group's owner adds them.",
    listedTwice:
      'Listed twice. If this is someone else, add a surname or a shirt number.',
    oneOfSeveral:
      'Several athletes have this name. Add the full name or the shirt number.',
    otherTeam: (team: string): string =>
      `Already in ${team}, and stays there. If this is someone else, add to the name.`,
  },
};
