export const DATABASE_NAME = 'city-data-explorer';
