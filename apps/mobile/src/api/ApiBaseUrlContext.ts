import { createContext } from 'react';

export const ApiBaseUrlContext = createContext('');
