import type {Borough} from '@city/contract';

const list = (names: string): string[] => names.split(/,\s*/);

export const BOROUGH_SPELLINGS: Record<Borough, string[]> = {
  MN: list('Manhattan, MN, Manh'),
  BX: list('Bronx, BX, Bnx, Da Bronx, Bronx County'),
  BK: list('Brooklyn, BK, Bklyn, Bkln, Bkn, Brklyn, Kings County'),
  QN: list('Queens, QN, Qns, Queens County'),
  SI: list('Staten Island, Staten, SI, S I, Richmond County'),
};

/** Postal towns and neighborhoods that people write in place of the borough. */
export const DISTRICTS: Record<Borough, string[]> = {
  MN: list(`Alphabet City, Battery Park, Battery Park City, Carnegie Hill, Central Harlem, Chelsea, Chinatown,
    Civic Center, Downtown, East Harlem, East Village, El Barrio, FiDi, Financial District, Flatiron,
    Flatiron District, Fort George, Garment District, Governors Island, Gramercy, Gramercy Park,
    Greenwich Village, Hamilton Heights, Harlem, Hell's Kitchen, Hudson Heights, Hudson Square, Hudson Yards,
    Inwood, Kips Bay, Koreatown, Lenox Hill, LES, Lincoln Square, Little Italy, Lower East Side,
    Lower Manhattan, Manhattan Valley, Manhattanville, Marble Hill, Meatpacking District, Midtown,
    Midtown East, Midtown South, Midtown West, Morningside Heights, Murray Hill, NoHo, Nolita, NoMad,
    Roosevelt Island, SoHo, Spanish Harlem, Stuy Town, Stuyvesant Town, Sugar Hill, Theater District,
    Times Square, Tribeca, Tudor City, Turtle Bay, Two Bridges, UES, Upper East Side, Upper Manhattan,
    Upper West Side, Uptown, UWS, Washington Heights, West Harlem, West Village, Yorkville`),
  BX: list(`Allerton, Baychester, Bedford Park, Belmont, Castle Hill, City Island, Claremont, Clason Point,
    Co-op City, Concourse Village, Country Club, East Tremont, Edenwald, Fieldston, Fordham,
    Harding Park, Highbridge, Hunts Point, Kingsbridge, Kingsbridge Heights, Longwood, Melrose, Morris Heights,
    Morris Park, Morrisania, Mott Haven, Mount Eden, Mount Hope, North Riverdale, Norwood, Parkchester,
    Pelham Bay, Pelham Gardens, Pelham Parkway, Port Morris, Riverdale, Schuylerville, Soundview, South Bronx,
    Spuyten Duyvil, Throggs Neck, Throgs Neck, Tremont, University Heights, Van Nest, Wakefield, West Farms,
    Westchester Square, Williamsbridge, Woodlawn`),
  BK: list(`Bath Beach, Bay Ridge, Bed-Stuy, Bedford-Stuyvesant, Bensonhurst, Bergen Beach, Boerum Hill,
    Boro Park, Borough Park, Brighton Beach, Brooklyn Heights, Brownsville, Bushwick, Canarsie,
    Carroll Gardens, Clinton Hill, Cobble Hill, Coney Island, Crown Heights, Cypress Hills, Ditmas Park,
    Downtown, Dumbo, Dyker Heights, East Flatbush, East New York, East Williamsburg, Flatbush, Flatlands,
    Fort Greene, Fort Hamilton, Gerritsen Beach, Gowanus, Gravesend, Greenpoint, Greenwood Heights, Homecrest,
    Kensington, Lefferts Gardens, Manhattan Beach, Marine Park, Midwood, Mill Basin, Ocean Hill, Park Slope,
    Prospect Heights, Prospect Lefferts Gardens, Red Hook, Sea Gate, Sheepshead Bay, South Slope,
    Starrett City, Stuyvesant Heights, Sunset Park, Vinegar Hill, Williamsburg, Windsor Terrace`),
  QN: list(`Arverne, Astoria, Auburndale, Bay Terrace, Bayside, Bayswater, Beechhurst, Belle Harbor, Bellerose,
    Breezy Point, Briarwood, Broad Channel, Cambria Heights, College Point, Corona, Ditmars, Douglaston,
    East Elmhurst, Edgemere, Elmhurst, Far Rockaway, Floral Park, Flushing, Forest Hills, Fresh Meadows,
    Glen Oaks, Glendale, Hillcrest, Hollis, Hollis Hills, Holliswood, Howard Beach, Hunters Point,
    Jackson Heights, Jamaica, Jamaica Estates, Jamaica Hills, Kew Gardens, Kew Gardens Hills, Laurelton, LIC,
    Little Neck, Long Island City, Malba, Maspeth, Middle Village, Murray Hill, Neponsit, New Hyde Park,
    Oakland Gardens, Ozone Park, Queens Village, Rego Park, Richmond Hill, Ridgewood, Rochdale, Rockaway,
    Rockaway Beach, Rockaway Park, Rockaway Point, Rockaways, Rosedale, Saint Albans, South Jamaica,
    South Ozone Park, South Richmond Hill, Springfield Gardens, Sunnyside, Whitestone, Woodhaven, Woodside`),
  SI: list(`Annadale, Arden Heights, Arrochar, Bay Terrace, Bulls Head, Castleton Corners, Dongan Hills,
    Eltingville, Emerson Hill, Graniteville, Grant City, Grasmere, Great Kills, Grymes Hill, Huguenot,
    Mariners Harbor, Midland Beach, New Brighton, New Dorp, New Springville, Oakwood, Pleasant Plains,
    Port Richmond, Prince's Bay, Richmondtown, Rosebank, Rossville, Saint George, Silver Lake, South Beach,
    Stapleton, Todt Hill, Tompkinsville, Tottenville, Travis, West Brighton, Westerleigh, Willowbrook, Woodrow`),
};

/** Towns that lie mostly beyond the city line, with the ZIP codes of their part inside it. */
export const BORDER_TOWNS: Record<string, string[]> = {
  'Floral Park': ['11001', '11004', '11005'],
  'New Hyde Park': ['11040'],
};

/** Any unknown town after a street counts as outside. These count even with no street before them. */
export const NEIGHBOURS: string[] =
  list(`NJ, New Jersey, Connecticut, Long Island, Nassau County, Westchester,
  Albany, Bayonne, Boston, Fort Lee, Great Neck, Hempstead, Hoboken, Jersey City, Long Beach, Mount Vernon,
  New Rochelle, Newark, Pelham, Philadelphia, Stamford, Union City, Valley Stream, Weehawken, White Plains, Yonkers`);

/** Without NE, which also begins New York. A town in Nebraska is outside by its name. */
export const OTHER_STATES: string[] =
  list(`AL, AK, AZ, AR, CA, CO, CT, DE, DC, FL, GA, HI, ID, IL, IN, IA, KS,
  KY, LA, ME, MD, MA, MI, MN, MS, MO, MT, NV, NH, NJ, NM, NC, ND, OH, OK, OR, PA, PR, RI, SC, SD, TN, TX, UT,
  VT, VA, WA, WV, WI, WY, Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware,
  Florida, Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland,
  Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire,
  New Jersey, New Mexico, North Carolina, North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Puerto Rico,
  Rhode Island, South Carolina, South Dakota, Tennessee, Texas, Utah, Vermont, Virginia, Washington,
  West Virginia, Wisconsin, Wyoming`);
