import { filterByQuery, searchKeyOf } from '@/search/phraseSearch';
import { recordedIcu } from '@/test/standIns/transliterator';

import { createTransliterator } from '../createTransliterator';

// Model-labelled. Each row stands for a kind of word.
const EVERYWHERE = {
  ko: [
    ['감사합니다', 'gamsahamnida'],
    ['김밥', 'gimbap'],
    ['알레르기', 'allereugi'],
    ['중앙', 'jungang'],
    ['종로 신라 설날 독립문', 'jongno silla seollal dongnimmun'],
    ['한국말 끝나요', 'hangungmal kkeunnayo'],
    ['같이 해돋이 닫혀요', 'gachi haedoji dachyeoyo'],
    ['맛있어요 맛없어요 값이', 'masisseoyo madeopseoyo gapsi'],
    ['밖 앞 여덟 삶 밟다', 'bak ap yeodeol sam bapda'],
    ['읽고 닭갈비', 'ilgo dakgalbi'],
    ['좋아요 괜찮아요 싫어요', 'joayo gwaenchanayo sireoyo'],
    ['좋고 많다 그렇지 좋습니다', 'joko manta geureochi joseumnida'],
    ['잡혀 따뜻한 도착했어요', 'japyeo ttatteutan dochakaesseoyo'],
    ['북한산', 'bukhansan'],
    ['깻잎 물약 만약', 'kkaennip mullyak manyak'],
    ['서울역 번역', 'seoullyeok beonyeok'],
    ['테헤란로 광안리', 'teheranno gwangalli'],
    ['ATM이 3번 출구, 서울-부산', 'ATM i 3 beon chulgu, seoul-busan'],
    ['ㅋㅋ', 'kk'],
  ],
  ru: [
    ['Спасибо', 'Spasibo'],
    ['Я не понимаю', 'Ya ne ponimayu'],
    ['Счёт, ещё ёлка', 'Schyot, yeshchyo yolka'],
    ['Отсюда', 'Otsyuda'],
    ['ВЫХОД НА ШОССЕ', 'VYKHOD NA SHOSSE'],
    ['Щи моей семьи', 'Shchi moyey semyi'],
    ['съезд бульон', 'syezd bulyon'],
    ['Wi-Fi есть?', 'Wi-Fi yest?'],
  ],
  uk: [
    ['Дякую', 'Dyakuyu'],
    ['Де готель?', 'De hotel?'],
    ['Київ сьогодні', 'Kyiv syohodni'],
    ["м'ясо, м’ясо, мʼясо", 'myaso, myaso, myaso'],
    ['Згода', 'Zghoda'],
    ['Є їжа', 'Ye yizha'],
  ],
  hi: [
    ['शाकाहारी', 'shākāhārī'],
    ['कमरा समझना अस्पताल', 'kamrā samajhnā aspatāl'],
    ['मदद दोस्त', 'madad dost'],
    ['न मित्र भारतीय', 'na mitra bhārtīya'],
    ['ज़िंदगी हँसना', 'zindagī hansnā'],
    ['मैं मुंबई में हूँ।', 'main mumbaī mein hūn.'],
    ['कृपया लड़का फ़ोन ग़लत', 'kripyā larkā fon ghalat'],
    ['ज्ञान स्वयं भाषा', 'gyān svayam bhāshā'],
    ['Coca-Cola चाहिए, १२', 'Coca-Cola chāhie, 12'],
  ],
  ja: [
    ['ありがとう', 'arigatou'],
    ['こんにちは', 'konnichiwa'],
    ['これをください。', 'kore o kudasai.'],
    ['トイレはどこですか？', 'toire wa dokodesuka?'],
    ['Wi-Fiはありますか', 'Wi-Fi wa arimasuka'],
    ['えきはどこ', 'eki wa doko'],
    ['ホテルへ', 'hoteru e'],
    ['ラーメンはんぶん', 'rāmenhanbun'],
    ['はい、はは', 'hai, haha'],
    ['ヴィーガン ウォーター', 'vīgan wōtā'],
    ['パーティー フォーク シェフ', 'pātī fōku shefu'],
    ['まっちゃ きっぷ あっ！', 'matcha kippu a!'],
    ['ジョン・スミス', 'jon sumisu'],
    ['こんにゃく パンや', "konnyaku pan'ya"],
    ['ねぇ つづく いすゞ', 'nee tsuzuku isuzu'],
    ['「はい。」と', '“hai.” to'],
  ],
};

const ON_A_DEVICE = {
  ar: [
    ['شُكْرًا', 'shukran'],
    ['شُكْراً', 'shukran'],
    ['شكرا', 'shkra'],
    ['السَّلَامُ عَلَيْكُمْ', 'assalamu alaykum'],
    ['أَيْنَ الْقَمَر؟', 'ayna alqamar?'],
    ['مَدْرَسَةٌ سَيَّارَة', 'madrasatun sayyara'],
    ['هُوَ فِي مُسْتَشْفَى', 'huwa fi mustashfa'],
    ['نَعَمْ سُؤَال', "na'am su'al"],
    ['عندي سوق إلى الله', 'andi suq ila allah'],
    ['١٢٫٥ دينار', '12.5 dinar'],
  ],
  th: [
    ['ขอบคุณครับ', 'khopkhun khrap'],
    ['ช้าๆ', 'cha cha'],
    ['พูดช้า ๆ หน่อย', 'phut cha cha noi'],
    ['ห้องน้ำอยู่ที่ไหน', 'hongnam yu thinai'],
    ['สวัสดี ถนน อร่อย', 'sawatdi thanon aroi'],
    ['เปล่า เกาะ เยอะ เลย', 'plao ko yoe loei'],
    ['ก๋วยเตี๋ยว เมือง ตั๋ว', 'kuaitiao mueang tua'],
    ['จันทร์ จริง บัตร ไทย', 'chan ching bat thai'],
    ['แสดง ทราบ กรรม อังกฤษ', 'sadaeng sap kam angkrit'],
    ['โทรศัพท์ บริการ ก็ได้', 'thorasap borikan kodai'],
    ['กรุงเทพฯ ๕๐บาท', 'krungthep 50 bat'],
  ],
};

const rowsOf = cases =>
  Object.entries(cases).flatMap(([lang, rows]) =>
    rows.map(row => [lang, ...row]),
  );

const builtIn = createTransliterator(null);

/** Fails on a word that is not recorded, which the built-in tables would hide. */
async function throughIcu(text, lang) {
  const unrecorded = [];
  const reading = await createTransliterator({
    async transliterate(word, transformId) {
      const spelled = await recordedIcu(word, transformId);
      if (!spelled) unrecorded.push([transformId, word]);
      return spelled;
    },
  }).transliterate(text, lang);
  expect(unrecorded).toEqual([]);
  return reading;
}

test.each(rowsOf(EVERYWHERE))(
  '%s: %s reads %s with ICU and without',
  async (lang, text, reading) => {
    expect(await throughIcu(text, lang)).toBe(reading);
    expect(await builtIn.transliterate(text, lang)).toBe(reading);
  },
);

test.each(rowsOf(ON_A_DEVICE))(
  '%s: %s reads %s with ICU only',
  async (lang, text, reading) => {
    expect(await throughIcu(text, lang)).toBe(reading);
    expect(await builtIn.transliterate(text, lang)).toBe('');
  },
);

test.each([
  ['decomposed Hangul', 'ko', '종로'.normalize('NFD'), 'jongno'],
  ['a zero-width space', 'ko', '종\u200b로', 'jongno'],
  ['a stress mark', 'ru', 'мо\u0301ей', 'moyey'],
  ['a grave stress mark', 'ru', 'нѐ', 'ne'],
  ['a Latin stressed vowel', 'ru', 'пóнимаю', 'ponimayu'],
  ['a soft hyphen', 'ru', 'мо\u00adей', 'moyey'],
  ['a Latin i', 'uk', 'сьогоднi', 'syohodni'],
  ['a joiner', 'hi', 'दोस्\u200dत', 'dost'],
  ['a composed nukta', 'hi', 'ल\u095cका', 'larkā'],
  ['a vowel sign in two strokes', 'hi', 'द\u093e\u0947स्त', 'dost'],
  ['half-width kana', 'ja', 'ｳﾞｨｰｶﾞﾝ', 'vīgan'],
  ['a spacing voice mark', 'ja', 'ウ゛ィーカ゛ン', 'vīgan'],
  ['full-width Latin', 'ja', 'ＡＴＭはどこ', 'ATM wa doko'],
  ['tatweel and a direction mark', 'ar', '\u200fشكـــرا', 'shkra'],
  ['joined shapes', 'ar', '\ufeb7\ufedc\ufeae\ufe8d', 'shkra'],
  ['a Persian kaf', 'ar', 'ش\u06a9را', 'shkra'],
  ['เ twice', 'th', 'เเสดง', 'sadaeng'],
  ['a tone mark before its vowel', 'th', 'ต\u0e4b\u0e31ว', 'tua'],
])('%s changes nothing', async (_, lang, text, reading) => {
  expect(await throughIcu(text, lang)).toBe(reading);
});

test.each([
  ['ko', '감사합니다', 'gamsa hamnida'],
  ['ru', 'Счёт', 'schyot'],
  ['uk', 'Київ', 'kyiv'],
  ['hi', 'शाकाहारी कमरा', 'shakahari kamra'],
  ['ja', 'ヴィーガン', 'viigan'],
  ['ar', 'نَعَمْ', 'naam'],
  ['th', 'ขอบคุณครับ', 'khop khun'],
])('%s: search finds %s as %s', async (lang, translation, query) => {
  const romanization = await throughIcu(translation, lang);
  const content = { sourceText: '1', translation, romanization };
  const rows = [{ searchKey: searchKeyOf(content, lang) }];
  expect(filterByQuery(rows, query, lang)).toHaveLength(1);
});
