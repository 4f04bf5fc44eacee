import {findNearestLocality} from './findNearestLocality.js';
import {geocodeAddress} from './geocodeAddress.js';
import {
  coordinateQuerySchema,
  geocodeQuerySchema,
  geocodeResultSchema,
  localityListSchema,
  localityQuerySchema,
  localitySchema,
} from './schemas.js';
import {searchLocalities} from './searchLocalities.js';

export const localityRoutes = [
  {
    method: 'get',
    path: '/localities',
    operationId: 'searchLocalities',
    summary: 'Search cities and postcodes, best match first',
    access: 'session',
    query: localityQuerySchema,
    response: localityListSchema,
    handle: (dependencies, {query}) => searchLocalities(dependencies, query),
  },
  {
    method: 'get',
    path: '/localities/geocode',
    operationId: 'geocodeAddress',
    summary: 'Resolve an address to its postcode or city, or to candidates',
    access: 'session',
    query: geocodeQuerySchema,
    response: geocodeResultSchema,
    handle: ({db}, {query}) => geocodeAddress(db, query),
  },
  {
    method: 'get',
    path: '/localities/nearest',
    operationId: 'findNearestLocality',
    summary: 'Get the city or district nearest to a coordinate',
    access: 'session',
    query: coordinateQuerySchema,
    response: localitySchema,
    handle: ({db}, {query}) => findNearestLocality(db, query),
  },
];
