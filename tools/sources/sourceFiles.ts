import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { decodeHTML } from 'entities';

import type { Coordinate } from '../../src/domain/geo';
import { isWebUrl } from '../../src/domain/webUrl';

function readText(filePath: string, encoding: string): string {
  const bytes = readFileSync(filePath);
  return new TextDecoder(encoding).decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

export function readJson<Content>(filePath: string): Content {
  return JSON.parse(readText(filePath, 'utf-8'));
}

export function readCsv(filePath: string, encoding = 'utf-8'): Record<string, string>[] {
  return parse(readText(filePath, encoding), { columns: true });
}

/** Decodes HTML entities and collapses whitespace. */
export function cleanText(text: string): string {
  return decodeHTML(text).replace(/\s+/g, ' ').trim();
}

/** Rounds to 6 decimals (0.1 m). A missing value gives 0 or NaN, which is near no library. */
export function parseCoordinate(lat: string | number, lng: string | number): Coordinate {
  return { lat: Number(Number(lat).toFixed(6)), lng: Number(Number(lng).toFixed(6)) };
}

export function parseUrl(text = ''): string | undefined {
  const url = text.trim().replaceAll('&amp;', '&');
  return isWebUrl(url) && !/\s/.test(url) ? url : undefined;
}
