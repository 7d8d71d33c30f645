import {
  SCHOOL_LEVELS,
  type SchoolLevel,
  type SchoolRecord,
} from '@city/contract';

const [PRE_K, KINDERGARTEN] = [-1, 0];
const LETTERED: Record<string, number> = {
  PK: PRE_K,
  '0K': KINDERGARTEN,
  K: KINDERGARTEN,
};
const NAMES: Record<number, string> = {[PRE_K]: 'Pre-K', [KINDERGARTEN]: 'K'};

/** Grades 5 and 6 are taught at either level, so they mark neither. */
const CORE_GRADES: Record<SchoolLevel, [number, number]> = {
  elementary: [KINDERGARTEN, 4],
  middle: [7, 8],
  high: [9, 12],
};

/** Reads "PK,0K,01,02,SE" as "Pre-K to 2". SE, special education, is not a grade. */
export function readGrades(list = ''): Pick<SchoolRecord, 'grades' | 'levels'> {
  const codes = list.split(',').map(code => code.trim());
  const taught = [
    ...new Set(codes.map(code => LETTERED[code] ?? parseInt(code, 10))),
  ]
    .filter(grade => !Number.isNaN(grade))
    .sort((a, b) => a - b);
  const firsts = taught.filter(grade => !taught.includes(grade - 1));
  const lasts = taught.filter(grade => !taught.includes(grade + 1));
  const runs = firsts.map((first, run) =>
    [...new Set([first, lasts[run] ?? first])]
      .map(grade => NAMES[grade] ?? grade)
      .join(' to '),
  );
  return {
    grades: runs.join(', ') || undefined,
    levels: SCHOOL_LEVELS.filter(level => {
      const [lowest, highest] = CORE_GRADES[level];
      return taught.some(grade => grade >= lowest && grade <= highest);
    }),
  };
}
