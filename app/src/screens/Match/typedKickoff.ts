import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import capitalize from 'lodash-es/capitalize.js';

dayjs.extend(customParseFormat);

/** With figures only, the day comes before the month. */
const DAY_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'D M YY',
  'DDMMYYYY',
  'D MMM YYYY',
  'D MMM YY',
  'MMM D YYYY',
  'D M',
  'D MMM',
  'MMM D',
];

/** Reads `14/03/2027`, `14.3.27`, `2027-03-14`, `14 March` and the like, as `YYYY-MM-DD`. */
export const readDay = (typed: string): string | undefined => {
  const plain = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[\s,./-]+/g, ' ')
    .replace(/[a-z]+/, month => capitalize(month.slice(0, 3)))
    .trim()
    // The year 09 is spelled out before days and months lose their leading zero.
    .replace(/^(\S{1,3} \S+) (0\d)$/, '$1 20$2')
    .replace(/\b0(\d)\b/g, '$1');
  const day = dayjs(plain, DAY_FORMATS, true);
  return day.isValid() ? day.format('YYYY-MM-DD') : undefined;
};

/** Reads `19:30`, `1930`, `19h30`, `19.30`, `7:30 pm`, `9` and the like, as `HH:mm`. */
export const readClock = (typed: string): string | undefined => {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2}?)\s*[:.,h]?\s*(\d{2})?\s*(?:h|([ap])\.?\s?m?\.?)?$/.exec(
      typed.normalize('NFKC').trim().toLowerCase(),
    ) ?? [];
  const hour = Number(hours);
  const exists = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!exists || Number(minutes) > 59) {
    return undefined;
  }
  const of24 = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(of24).padStart(2, '0')}:${minutes}`;
};

const LOCAL = 'YYYY-MM-DDTHH:mm';

/**
 * A kickoff takes this phone's UTC offset on that day, also when it moves across a clock change.
 * One that is played in another time zone, whose changes this phone does not know, keeps its own.
 */
export const joinKickoff = (
  day: string,
  clock: string,
  stored?: string,
): string => {
  const local = `${day}T${clock}`;
  const isElsewhere = stored && !stored.startsWith(dayjs(stored).format(LOCAL));
  return isElsewhere
    ? local + stored.slice(LOCAL.length)
    : local + dayjs(local).format(':00Z');
};
