import assistant from './assistant.json';
import books from './books.json';
import common from './common.json';
import courses from './courses.json';
import library from './library.json';
import map from './map.json';
import settings from './settings.json';

export const zh = { assistant, books, common, courses, library, map, settings };
