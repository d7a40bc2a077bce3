import { LANGUAGES, type KindTag, type Language, type Library } from './library';
import { toInitialsKey, toSearchKey } from './searchKey';

/** Words that people type for each kind. They are matched, never displayed. */
const KIND_KEYWORDS: Record<KindTag, Record<Language, string[]>> = {
  music: {
    ko: ['음악', '뮤직'],
    en: ['music', 'vinyl'],
    ja: ['音楽', 'おんがく'],
    zh: ['音乐', '音樂'],
  },
  art: {
    ko: ['미술', '예술', '아트'],
    en: ['art'],
    ja: ['美術', 'アート', '芸術'],
    zh: ['美术', '艺术'],
  },
  pictureBook: {
    ko: ['그림책'],
    en: ['picture book', 'picture books'],
    ja: ['絵本', 'えほん'],
    zh: ['绘本', '繪本', '图画书'],
  },
  children: {
    ko: ['어린이', '아이', '키즈'],
    en: ['children', "children's", 'kids'],
    ja: ['子ども', '子供', 'こども', '児童'],
    zh: ['儿童', '兒童', '亲子'],
  },
  seaside: {
    ko: ['바다', '바닷가', '해변', '오션뷰'],
    en: ['seaside', 'sea', 'ocean', 'beach'],
    ja: ['海', '海辺'],
    zh: ['海边', '海景'],
  },
  forest: { ko: ['숲', '숲속'], en: ['forest', 'woods'], ja: ['森'], zh: ['森林'] },
  hanok: { ko: ['한옥'], en: ['hanok'], ja: ['韓屋', 'ハノク'], zh: ['韩屋'] },
  literature: { ko: ['문학'], en: ['literature', 'literary'], ja: ['文学'], zh: ['文学', '文學'] },
  science: { ko: ['과학'], en: ['science'], ja: ['科学'], zh: ['科学', '科學'] },
  landmark: {
    ko: ['랜드마크', '건축', '명소'],
    en: ['landmark', 'architecture'],
    ja: ['ランドマーク', '建築'],
    zh: ['地标', '建筑'],
  },
  neighborhood: {
    ko: ['동네', '마을'],
    en: ['neighborhood', 'neighbourhood'],
    ja: ['まち'],
    zh: ['社区'],
  },
};

const LIBRARY_NOUNS: Record<Language, string> = {
  ko: '도서관',
  en: 'library',
  ja: '図書館',
  zh: '图书馆',
};

/** A Latin word, or one character of a script that is written without spaces. */
const NAME_SEGMENT = /[0-9A-Za-z\u00c0-\u024f'’]+|\S/g;

function listNames(library: Library): string[] {
  return LANGUAGES.flatMap((language) => library.nameI18n[language] ?? []);
}

export function listLibraryNameKeys(library: Library): string[] {
  return [...listNames(library).map(toSearchKey), toInitialsKey(library.nameI18n.ko)];
}

/** Returns the keys of `kind`, alone (한옥) and followed by "library" (한옥 도서관). */
export function listKindKeys(kind: KindTag): string[] {
  return LANGUAGES.flatMap((language) =>
    // A downloaded dataset can carry a kind that this version of the app does not know.
    (KIND_KEYWORDS[kind]?.[language] ?? []).flatMap((keyword) => [
      toSearchKey(keyword),
      toSearchKey(keyword + LIBRARY_NOUNS[language]),
    ]),
  );
}

/** Returns the key of every proper suffix of the names, so that 음악 finds 의정부음악도서관. */
export function listLibrarySuffixKeys(
  library: Library,
  getSegmentKey: (segment: string) => string,
): string[] {
  return listNames(library).flatMap((name) => {
    const segments = name.match(NAME_SEGMENT) ?? [];
    const keys: string[] = [];
    let suffixKey = '';
    for (let index = segments.length - 1; index > 0; index -= 1) {
      suffixKey = getSegmentKey(segments[index]) + suffixKey;
      // The last character alone (관, 館) would match nearly every library.
      if (index < segments.length - 1 || segments[index].length > 1) keys.push(suffixKey);
    }
    return keys;
  });
}
