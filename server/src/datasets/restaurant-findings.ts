const FINDINGS = new Map([
  ['02B', 'Hot food not kept hot enough'],
  ['02C', 'Food not reheated enough'],
  ['02F', 'Raw or undercooked food served without a warning'],
  ['02G', 'Cold food not kept cold enough'],
  ['02H', 'Cooked food not cooled safely'],
  ['03A', 'Food from an unapproved source'],
  ['03I', 'Packaged juice not labeled properly'],
  ['04A', 'No supervisor certified in food safety'],
  ['04C', 'Food handled with bare hands'],
  ['04E', 'Toxic chemicals stored or used unsafely'],
  ['04F', 'Sewage or liquid waste on the premises'],
  ['04H', 'Food contaminated or not thrown out'],
  ['04J', 'No accurate food thermometer at hand'],
  ['04K', 'Rats or signs of rats'],
  ['04L', 'Mice or signs of mice'],
  ['04M', 'Live roaches'],
  ['04N', 'Flies or other pests'],
  ['04O', 'A live animal on the premises'],
  ['05A', 'Improper sewage disposal'],
  ['05B', 'Harmful gas or fumes'],
  ['05C', 'Food equipment badly built or maintained'],
  ['05D', 'No proper place to wash hands'],
  ['05E', 'No proper toilet'],
  ['05F', 'Too little equipment to keep food hot or cold'],
  ['06A', 'Poor staff cleanliness'],
  ['06B', 'Smoking, eating or drinking in a food work area'],
  ['06C', 'Food or supplies not protected from contamination'],
  ['06D', 'Food surfaces not washed and sanitized'],
  ['06E', 'Clean utensils used or stored improperly'],
  ['06F', 'Wiping cloths not kept clean'],
  ['07A', 'Inspector obstructed'],
]);

/** A code's first two digits are its subject. */
const SUBJECTS = new Map([
  ['02', 'Food temperature'],
  ['03', 'Food source'],
  ['04', 'Food protection'],
  ['05', 'Facility'],
  ['06', 'Hygiene or food protection'],
]);

/** A critical violation in a few words. The city's own text runs to a paragraph. */
export const findingName = (code: string | undefined): string =>
  code
    ? (FINDINGS.get(code) ??
      `${SUBJECTS.get(code.slice(0, 2)) ?? 'Other'} violation (${code})`)
    : 'Violation not described';
