import {daysAgo} from '../city/days.ts';
import {districtsOfKind, samplePhone} from '../city/districts.ts';
import type {Publication} from '../portal/table.ts';

export const SITTING_CONGRESS = Math.ceil(
  (Number(daysAgo(2).slice(0, 4)) - 1788) / 2,
);

/** `names` is by seat, as in "NY09"; an empty name is a vacancy. */
export function houseXml(
  names: Record<string, string>,
  congress: number = SITTING_CONGRESS,
): string {
  const members = Object.entries(names).map(
    ([seat, name], index) => `<member>
      <statedistrict>${seat}</statedistrict>
      <member-info>
        <official-name>${name}</official-name>
        <party>I</party>
        <phone>${samplePhone(202, index)}</phone>
      </member-info>
    </member>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
    <MemberData>
      <title-info><congress-num>${congress}</congress-num></title-info>
      <members>${members.join('')}</members>
    </MemberData>`;
}

export const housePublication: Publication = {
  id: 'us-house',
  path: '/xml/lists/MemberData.xml',
  contentType: 'text/xml',
  body: () =>
    houseXml(
      Object.fromEntries(
        districtsOfKind('congress').map(district => [
          `NY${String(district).padStart(2, '0')}`,
          `Sample Rep. ${district}`,
        ]),
      ),
    ),
};

const senator = (state: string, index: number): string => `<member>
    <first_name>Sample</first_name>
    <last_name>Senator ${index + 1}</last_name>
    <party>I</party>
    <state>${state}</state>
    <phone>${samplePhone(202, 50 + index)}</phone>
    <website>http://www.senate.gov/</website>
  </member>`;

export const senatePublication: Publication = {
  id: 'us-senate',
  path: '/general/contact_information/senators_cfm.xml',
  contentType: 'text/xml',
  body: () =>
    `<contact_information>${['NY', 'NY', 'NJ'].map(senator).join('')}</contact_information>`,
};
