import {API_URL} from '@env';

export const SERVER_URL: string = API_URL || 'http://127.0.0.1:3000';
