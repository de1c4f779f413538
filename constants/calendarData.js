export { default as HIJRI_TABLE } from '../assets/data/hijri-months.json';
export { default as PACKED_TIME_ZONES } from '../assets/data/time-zones.json';
export { default as COUNTRY_BY_TIME_ZONE } from '../assets/data/zone-countries.json';
