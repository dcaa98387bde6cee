import { foldName, POSITIONS, type Position } from '@league/rules';

// What lists call things: in English, and the commonest Portuguese and Spanish words.

/** "Shirt No." and "shirt_no" both give "shirtno". */
export const asWord = (text: string): string =>
  foldName(text)
    .replace(/\(.*\)/, '')
    .replace(/[^a-z0-9#]/g, '');

const words = (list: string): string[] => list.split(' ');

/** Where a header has two words for one column, the earlier word wins. */
export const COLUMN_WORDS = {
  name: words(
    'fullname playername athletename name names player players athlete athletes nomecompleto nome jogador atleta nombre jugador',
  ),
  firstName: words('firstname givenname forename first'),
  lastName: words('lastname surname familyname last sobrenome apellido'),
  nickname: words('nickname nick knownas alias apelido alcunha apodo'),
  number: words(
    'shirtnumber shirtno shirt# shirt jerseynumber jerseyno jersey# jersey squadnumber squadno kitnumber camisa dorsal number numero num no nr n #',
  ),
  position: words('position pos posicao posicion'),
  birthYear: words(
    'birthyear yearofbirth dateofbirth birthdate birthday born dob yob datadenascimento nascimento nacimiento year ano',
  ),
  team: words('team teamname club squad side equipe equipa equipo clube time'),
};

const POSITION_WORDS: Record<Position, string[]> = {
  GK: words('gk g goalkeeper keeper goalie goleiro guardaredes portero'),
  DEF: words(
    'def df d defender defence defense cb lb rb centreback centerback fullback leftback rightback zagueiro lateral defesa defensa',
  ),
  MID: words(
    'mid mf m midfielder midfield cm dm am cdm cam lm rm meia volante medio',
  ),
  FWD: words(
    'fwd fw f forward striker attacker attack winger st cf lw rw att atacante avancado delantero',
  ),
};

/** Of "DEF/MID", the first. */
export const readPosition = (text: string): Position | undefined => {
  const word = asWord(text.replace(/[/,].*/, ''));
  return POSITIONS.find(position => POSITION_WORDS[position].includes(word));
};

const HEADING_WORDS = new Set([
  ...COLUMN_WORDS.name,
  ...words(
    'in playing keepers goalkeepers goalies outfield defenders midfielders forwards strikers subs substitutes reserves bench waiting waitlist confirmed maybe guests goleiros linha jogadores suplentes reservas',
  ),
]);

const TITLE_WORD =
  /\b(lists?|lista|squads?|roster|line-?up|teams?|players|league|football|futsal|soccer|pelada|game|match|training|pitch|season|fc|united|u-?\d\d|tonight|today|tomorrow|(mon|tues|wednes|thurs|fri|satur|sun)day)\b/;

const OUT_WORDS = words(
  'out outs absent absences injured unavailable notavailable notcoming notplaying cantmakeit cannotmakeit cantplay cantcome droppedout dropouts apologies fora ausentes naovao bajas',
);

/** "Out (2)" and "Can't make it this week". */
export const saysOut = (text: string): boolean =>
  OUT_WORDS.includes(asWord(text).replace(/(tonight|today|thisweek|\d+)$/, ''));

export const soundsLikeHeading = (text: string): boolean =>
  HEADING_WORDS.has(asWord(text)) ||
  saysOut(text) ||
  TITLE_WORD.test(foldName(text));
