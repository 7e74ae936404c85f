import type { SeededCollection } from './seed';

// Model-written phrases, for tests and screenshots.

export const CHINA: SeededCollection = {
  pair: ['en', 'zh-Hans'],
  phrases: [
    ['Hello', '你好', 'nǐ hǎo'],
    ['Where is the metro station?', '地铁站在哪儿？', 'dì tiě zhàn zài nǎr？'],
    [
      "I'm allergic to peanuts. Are there any in this dish?",
      '我对花生过敏，这道菜里有花生吗？',
      'wǒ duì huā shēng guò mǐn，zhè dào cài lǐ yǒu huā shēng ma？',
    ],
    ['How much is it?', '多少钱？', 'duō shao qián？'],
    ['The bill, please', '请结账', 'qǐng jié zhàng'],
    ['Thank you', '谢谢', 'xiè xie'],
    ['Is there a hotel nearby?', '附近有旅馆吗？', 'fù jìn yǒu lǚ guǎn ma？'],
  ],
};

export const JAPAN_FROM_ARABIC: SeededCollection = {
  pair: ['ar', 'ja'],
  phrases: [
    ['شكرًا جزيلًا', 'ありがとうございます', 'arigatō gozaimasu'],
    ['أين المحطة؟', '駅はどこですか？', 'eki wa doko desu ka?'],
    ['Wi-Fi مجاني!', 'Wi-Fiは無料です！', 'waifai wa muryō desu!'],
    [
      'هل يحتوي هذا الطبق على لحم الخنزير؟',
      'この料理に豚肉は入っていますか？',
      'kono ryōri ni butaniku wa haitte imasu ka?',
    ],
    ['بكم هذا؟', 'これはいくらですか？', 'kore wa ikura desu ka?'],
  ],
};

export const SPAIN: SeededCollection = {
  pair: ['en', 'es'],
  phrases: [
    ['Good morning', 'Buenos días'],
    ['The bill, please', 'La cuenta, por favor'],
    ["I don't understand", 'No entiendo'],
    ['Where is the beach?', '¿Dónde está la playa?'],
    ['Thank you', 'Gracias'],
  ],
};

/** "Phrase 1" to "Phrase n", of three different heights. */
export function numbered(count: number): SeededCollection {
  return {
    pair: ['en', 'es'],
    phrases: Array.from({ length: count }, (_, index) => [
      `Phrase ${index + 1}`,
      `Frase ${index + 1}${' y algo más que decir'.repeat(index % 3)}`,
    ]),
  };
}

/** Scripts that stack marks, and a word too long for a small screen. */
export const TALL_SCRIPTS: SeededCollection = {
  pair: ['vi', 'th'],
  phrases: [
    ['Nhà vệ sinh ở đâu?', 'ห้องน้ำอยู่ที่ไหน', 'hong nam yu thi nai'],
    [
      'Ở đây có phở không?',
      'ที่นี่มีก๋วยเตี๋ยวไหม',
      'thinimikuaitiaomaikhrapkhopkhunmak',
    ],
  ],
};
