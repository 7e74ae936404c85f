import { filterByQuery, isSearching, searchKeyOf } from './phraseSearch';

function rowOf(sourceText, translation, romanization = null, lang = null) {
  const content = { sourceText, translation, romanization };
  return { ...content, searchKey: searchKeyOf(content, lang) };
}

/** Language, translation, reading, queries that find it, queries that miss. */
// prettier-ignore
const CASES = {
  'every script': [
    ['es', '¿Dónde está la estación?', null, ['donde esta', 'ESTACION', 'estación', ' donde  esta '], ['estaciones', 'dondeesta']],
    ['es', '10% de descuento', null, ['%', '10%'], ['_', '.*', '\\', '1.%', '[a-z]', '^1', '(']],
    ['fr', "J'ai faim", null, ['j’ai', "J'AI", 'j‘ai', 'jʼai', 'j`ai', 'j´ai', 'j＇ai'], []],
    ['fr', 'Combien\u202f?\nDix\u00a0euros', null, ['combien ?', '? dix', 'dix\u3000euros', 'dix\t\r\neuros'], ['dixeuros']],
    ['de', 'Haupt\u00adbahnhof', null, ['hauptbahnhof', '\u200fhaupt\u200bbahn\ufeffhof\u2069'], ['haupt bahnhof']],
    ['de', '„Check‑in“ – bitte…', null, ['"check-in"', '«check-in»', '- bitte...'], []],
    ['ja', 'ＡＴＭはどこですか', null, ['atm', 'ＡｔＭ'], []],
    ['en', 'I ❤\ufe0f tea 👍🏽 ☕', null, ['❤', 'i ❤ tea', '❤\ufe0e', '☕\ufe0f', '👍', '👍🏽'], ['👎', '👍🏿', '\ud83d']],
    ['ar', 'غرفة ٣٠٢', null, ['302', '۳۰۲'], ['303']],
  ],
  punctuation: [
    ['en', 'The bill, please', null, ['bill please', 'bill?', 'ill please', 'bill,please', '"the bill"', 'bill - please!', ','], ['billplease', '?', ', ?', 'bill%', 'b*l', 'bi_ll']],
    ['en', 'Where is the check-in desk?', null, ['check in', 'checkin', 'check.in', 'eck in de'], ['che ckin', 'checkindesk']],
    ['en', 'Check in here', null, ['check-in'], ['checkin']],
    ['fr', "L'addition, s'il vous plaît", null, ['addition sil vous plait', 'plait addition', 'addition ?', 'laddition', 'l addition'], ['addition merci']],
    ['es', 'Hola, ¿qué tal?', null, ['hola que tal', '¡hola!', '¿'], ['¡']],
    ['ar', 'نعم، شكرا', null, ['نعم شكرا', 'شكرا؟'], ['نعمشكرا']],
    ['hi', 'हाँ। ठीक है', null, ['हाँ ठीक', 'है।'], []],
    ['en', 'What time is it?', null, ['it!', 'ti.', 'ime.'], ["i'm", 'm.']],
    ['en', 'Hes in the shop', null, ["he's in"], ["he'sh", "in'the"]],
    ['en', 'Im here', null, ["i'm"], []],
    ['fr', '10 % de moins', null, ['10%'], ['10$']],
  ],
  numbers: [
    ['es', 'Son 2,50 euros', null, ['2,50', '50', 'euros 2,5'], ['25,0', '250', '2.50', '2 50', '50 son']],
    ['es', 'Son 250 euros', null, ['250.'], ['2,50', '2 50']],
    ['ja', '1,500円です', null, ['1500', '1,500', '1.500', '1 500', '150', '1500 円', '１５００円'], ['15,00', '15000']],
    ['fr', '12\u202f500,75 €', null, ['12500', '12500,75€', '12.500'], ['1250075']],
    ['en', 'It is 1500000', null, ['1,500,000', "1'500'000"], ['1,5']],
    ['hi', '₹1,50,000', null, ['150000', '150,000'], []],
    ['ar', '١٬٥٠٠', null, ['1500', '1,500'], []],
    ['en', '0.500 kg, 3.1415, 10:30', null, ['0.500 kg', '10:30'], ['0500', '31415', '1030']],
    ['zh-Hans', '2-3天，2.5元', '2-3 tiān，2.5 yuán', ['2-3tian', 'tian2.5', 'tian1 2.5yuan'], ['23', '25', '25yuan']],
  ],
  'words in any order': [
    ['en', 'Where is the check-in desk?', null, ['desk where', 'de wh', 'checkin where', 'desk in', 'desk,where'], ['esk where', 'desk here', 'desk desk', 'desk #x']],
    ['de', 'Wo ist der Check-in-Schalter?', null, ['check in', 'checkin', 'schalter wo', 'schalter.'], ['alter wo']],
    ['en', 'Tom, go to bed', null, ['to tom', 'tom to', 't t'], ['tom tom', 't t t']],
    ['ru', 'Где здесь вокзал?', 'Gde zdesʹ vokzal?', ['вокзал где'], ['зал где', 'vokzal gde', 'вокзал gde']],
    ['hi', 'स्टेशन कहाँ है', null, ['कहाँ स्टे'], ['कहाँ टेशन']],
    ['ja', 'このATMは使えますか', null, ['使え atm', 'atm この'], ['tm この']],
  ],
  'scripts without spaces': [
    ['zh-Hant', '請問，火車站在哪裡？', 'qǐng wèn，huǒ chē zhàn zài nǎ lǐ？', ['qingwen huoche', '請問火車', '火车站', '哪里', '哪裏', '火 车', '哪里 火车', '哪里，火车', '火che'], ['汽车', '车火']],
    ['zh-Hant', '臺灣', null, ['台湾', '台灣', '臺湾'], []],
    ['zh-Hans', '头发 很干', null, ['頭髮很乾'], []],
    ['zh-Hant', '妳的座位', null, ['你的'], ['奶', '坐']],
    ['zh-Hant', '\u2f9e\uf902𠮷', null, ['车车𠮷', '𠮷 車'], ['𠮟']],
    ['ko', '물 좀 주세요', null, ['물좀', '좀 주 세요', '물좀ㅈ', '물조', '주세요 물'], ['물주']],
    ['ja', 'これを ください', null, ['これをください', 'これ を'], []],
    ['th', 'ขอบคุณ ครับ', null, ['ขอบคุณครับ', 'ขอบ คุณ'], []],
  ],
  Latin: [
    ['fr', 'Où est ma sœur ?', null, ['ou est', 'soeur', 'soeur ?', 'SŒUR', 'so'], []],
    ['de', 'Zu Fuß', null, ['fuss', 'FUẞ', 'fuß', 'fus'], []],
    ['de', 'Strasse', null, ['straße'], []],
    ['tr', 'İstasyon kapalı', null, ['istasyon', 'kapali', 'KAPALI', 'İSTASYON', 'ıstasyon', 'kapalİ'], []],
    ['pl', 'Mały pokój', null, ['maly pokoj', 'MAŁY'], []],
    ['vi', 'Bạn đi đâu?', null, ['di dau', 'Đi', 'Ði', 'đâu'], []],
    ['vi', 'Người Việt', null, ['nguoi viet', 'ngươi', 'viêt'], []],
    ['nl', 'Ĳsje', null, ['ijsje'], []],
    ['en', 'Ærø Þórshöfn Ħamrun Ŋŧ Bakı Gəncə', null, ['aero', 'thorshofn', 'hamrun', 'nt', 'baki gence'], []],
  ],
  Cyrillic: [
    ['ru', 'Мой счёт', 'Moy schët', ['счет', 'МОЙ', 'schet', 'мои\u0306'], ['мои']],
    ['ru', 'Мои все', null, ['всё'], ['мой']],
    ['ru', 'Спаси\u0301бо', null, ['спасибо'], []],
    ['ru', 'Хорош\u00f3, б\u00e1нк', null, ['хорошо', 'банк'], []],
    ['uk', "М'ясо", null, ['мʼясо', 'м’ясо'], []],
    ['uk', 'Украї\u0301на', null, ['україна', 'УКРАЇ'], ['украі', 'украіна']],
    ['uk', 'Привіт', null, ['прив\u0069т'], ['привї', 'привит']],
  ],
  Arabic: [
    ['ar', 'أَيْنَ الفنـــدق؟', null, ['اين الفندق', 'أين', 'إين', 'آين', 'ٱلفندق'], []],
    ['ar', 'عندی صداع', null, ['عندي'], []],
    ['ar', 'شكرا\u064b لك', null, ['ش\u06a9را', 'شكرا لك', '\ufeb7\ufedc\ufeae\ufe70\ufe8e'], ['سكرا']],
    ['ar', '\ufefb أعرف', null, ['لا اعرف'], []],
    ['ar', 'إلى المحطة', null, ['الي', 'المحطه'], []],
  ],
  Devanagari: [
    ['hi', 'दिन', null, ['दिन', 'द', 'दि'], ['दान', 'दन', 'दीन']],
    ['hi', 'मैं ज\u093cरूर हूँ', null, ['जरूर', 'ज\u093cरूर', '\u095bरूर', 'हूं'], ['में']],
    ['hi', 'क्\u200dया ह\u0949\u0902', null, ['क्या', 'हाँ', 'हां'], ['कया']],
  ],
  Thai: [
    ['th', 'ดี', null, ['ดี'], ['ดู']],
    ['th', 'ข้าว', null, ['ข้า'], ['ขาว', 'ข่าว']],
    ['th', 'น\u0e49\u0e33', null, ['น\u0e49\u0e4d\u0e32', 'น\u0e4d\u0e49\u0e32', 'น\u0e33\u0e49'], ['น\u0e33', 'น\u0e49\u0e32']],
    ['th', 'น\u0e4d\u0e49\u0e32', null, ['น\u0e49\u0e33'], []],
    ['th', 'ท\u0e35\u0e48', null, ['ท\u0e48\u0e35', 'ท\u0e35\u0e48\u0e48'], ['ท\u0e35\u0e49']],
    ['th', 'อย\u0e48\u0e39', null, ['อย\u0e39\u0e48'], []],
    ['th', '\u0e41พง', null, ['\u0e40\u0e40พง'], ['\u0e40พง']],
  ],
  Japanese: [
    ['ja', 'かぎ', null, ['かぎ', 'カギ', 'かき\u3099', 'かき゛'], ['かき', 'き']],
    ['ja', 'かき', null, ['カキ'], ['かぎ']],
    ['ja', 'バス', null, ['ﾊﾞｽ', 'ばす'], ['パス', 'ハス', 'ハ', 'ﾊ']],
    ['ja', 'ｺｰﾋｰとﾊﾟﾝ', null, ['こーひー', 'パン', 'は゜ん'], ['バン', 'とハ']],
    ['ja', 'ヴィザ', null, ['ゔぃざ'], ['う']],
    ['ja', 'びょういん', null, ['びょう'], ['びよう']],
  ],
  Korean: [
    ['ko', '감사합니다', 'gamsahamnida', ['ㄱ', '가', '감', '감ㅅ', '감사', '감샇', '감사하', 'gamsa hamnida'], ['강', '갑', '감싸']],
    ['ko', '괜찮아요', null, ['고', '괘', '괜', '괜ㅊ', '괜찬', '괜찮', '괜찮ㅇ', '괜찮앙'], ['과', '개']],
    ['ko', '얼마예요', null, ['얼', '얾', '얼마', '얼망'], ['엄']],
    ['ko', '까만색', null, ['ㄲ', '깜'], ['가만']],
  ],
  'half-typed Japanese and Chinese': [
    ['ja', 'ありがとう', null, ['ありg', 'ありｇ', 'ありがt'], ['ありk', 'ありがとうg', 'ありgz']],
    ['ja', 'きっぷをちょっと', null, ['きつ', 'きp', 'きっp', 'をch', 'をty', 'ちよ'], ['きつぷ', 'つ']],
    ['zh-Hans', '你好吗', 'nǐ hǎo ma', ['你h', '你hao', '你hao ma', "你hao'm"], ['你x', '吗n', '他hao']],
  ],
  readings: [
    ['ru', 'Объект отсюда', 'Obʺyekt ot·syuda', ['obyekt', 'otsyuda', 'ob"yekt', 'ektot'], []],
    ['uk', 'Де готель', 'De hotelʹ', ['dehotel', "hotel'"], ['de hoteel']],
    ['ar', 'مع السلامة', 'maʿa as-salāma', ['maa assalama', "ma'a as salama", '-'], ['ma assalama']],
    ['ko', '맛있어요', 'mas-iss-eoyo', ['masisseoyo', 'mas–iss'], ['masiseoyo', 'mas3']],
    ['hi', 'ठंडा', 'ṭhaṇḍā', ['thanda'], []],
  ],
  Pinyin: [
    ['zh-Hans', '你好', 'nǐ hǎo', ['nihao', 'ni hao', 'NIHAO', 'nǐhǎo', 'ni3hao3', '好', 'ni3', 'ni3 h', 'ni2hao3', 'ni\u2006hao'], ['nihaoma', '-', '3', "'", 'ni 3', 'ni6', 'ni33', 'h3', 'ni3.ao']],
    ['zh-Hans', '旅馆', 'lǚ guǎn', ['luguan', 'lvguan', 'lü guan', 'lv3guan3', 'lv', 'lu:', 'lu:3 guan3'], ['van', 'v']],
    ['zh-Hant', '學生', 'xué sheng', ['xvesheng', 'xue2sheng5', 'xue2sheng0'], []],
    ['zh-Hans', '西安', 'xī ān', ["xi'an", 'xian', 'xi1an1'], []],
    ['zh-Hans', '哪儿', 'nǎr', ['nar', 'nar3', 'na3r5', 'naer', "na'er", 'na3er2'], []],
    ['zh-Hans', '我住302号', 'wǒ zhù 302 hào', ['302', 'zhu302', 'zhu3', 'zhu30', 'zhu4 302', 'wo3zhu4302hao4'], ['303', 'zhu303', 'zhu402', 'zhuhao']],
    ['zh-Hans', '我要三个', 'wǒ yào 3 gè', ['yao3ge', 'yao4 3 ge4'], ['yao4ge', 'yao 4', 'yaoge']],
    ['zh-Hans', '女儿', 'nv3 er2', ['nǚ ér', 'nuer', 'nu:3er2', 'v3 er'], []],
    ['zh-Hans', '你好，请问', 'nǐ hǎo，qǐng wèn', ['nihaoqingwen', 'hao, qing', 'hao3qing3'], ['wen ni']],
    ['zh-Hans', '买单', 'mǎi dān', ['mai3', 'dan1', 'maidan', 'mai3d'], ['a1', 'ai3', 'an1', 'ma3', 'da1', 'i3d', 'n1']],
    ['zh-Hans', '找旅馆', 'zhǎo lǚ guǎn', ['zhao3', 'hao', 'uan3'], ['hao3']],
    ['zh-Hans', '很饿啊', 'hěn è a', ['e4', 'a5', 'e4a', 'hen3e4'], ['ne4', 'he3']],
    ['zh-Hans', '这个想法', 'zhège xiǎngfǎ', ['ge4', 'fa3', 'zhe4', 'xiang3'], ['he4', 'xian3', 'xia3', 'xi3']],
    ['zh-Hans', '贵宾室', 'VIP shì', ['vipshi', 'vip shi4'], ['uip']],
  ],
  rōmaji: [
    ['ja', 'ありがとう', 'arigatō', ['arigato', 'arigatou', 'ARIGATŌ', 'arigatoo', 'arigatô', 'arigatoh'], ['arigata', 'arigato3']],
    ['ja', '東京', 'toukyou', ['tōkyō', 'tokyo', 'tookyoo', 'tohkyoh', 'ukyo'], []],
    ['ja', '牛乳', 'gyūnyū', ['gyuu', 'gyuun', 'gyuunyuu', 'gyunyu'], []],
    ['ja', 'お母さん、先生、ビール', 'okāsan, sensē, bīru', ['okaasan', 'sensei', 'sensee', 'biiru', 'bi-ru'], []],
    ['ja', 'この牛をどうぞ', 'kono ushi o dōzo', ['ushi', 'ushi o douzo', 'konoushiodouzo'], []],
    ['ja', 'すみません', 'sumimasen', ['sumi', 'se'], ['see', 'ei', 'suu', 'aa', "i'm", 'i m']],
    ['ja', 'トイレをどうぞ', 'toire o dōzo', ['dou', 'doh', 'oireo'], ['oh', 'ou', 'oo', 'too', 'zou']],
    ['ja', '大阪の本', 'Ōsaka no hon', ['oh', 'oo', 'ou', 'noh', 'nohon'], ['kaa']],
    ['ja', '切手', 'kitte', ['kitte'], ['kite']],
    ['ko', '서울', 'seoul', ['seoul'], ['seol']],
  ],
};

describe.each(Object.entries(CASES))('%s', (_, cases) => {
  test.each(cases)('%s: %s', (lang, translation, reading, finds, misses) => {
    const rows = [rowOf('#', translation, reading, lang)];
    const found = [...finds, ...misses].filter(
      query => filterByQuery(rows, query, lang).length === 1,
    );
    expect(found).toEqual(finds);
  });
});

describe('a list', () => {
  const rows = [
    rowOf('Thank you', '谢谢', 'xiè xie', 'zh-Hans'),
    rowOf('Hello', '你好', 'nǐ hǎo', 'zh-Hans'),
    rowOf('Good', '好', null, 'zh-Hans'),
    rowOf('How are you?', '你好吗？', 'nǐ hǎo ma？', 'zh-Hans'),
  ];
  const search = query =>
    filterByQuery(rows, query, 'zh-Hans').map(row => row.sourceText);

  test('is searched in all three fields, and keeps its order', () => {
    expect(search('you')).toEqual(['Thank you', 'How are you?']);
    expect(search('好')).toEqual(['Hello', 'Good', 'How are you?']);
    expect(search('nihao')).toEqual(['Hello', 'How are you?']);
  });

  test.each(['', ' ', '\u3000\u00a0\n'])('is untouched by blank %j', query => {
    expect(isSearching(query)).toBe(false);
    expect(filterByQuery(rows, query, 'zh-Hans')).toBe(rows);
  });

  test.each(['\u0301', '\u200b', '\u0640', '\ufe0f', '\0', '\udc00', "- '"])(
    'has no match for %j, which folds to nothing',
    query => {
      expect(isSearching(query)).toBe(true);
      expect(search(query)).toEqual([]);
    },
  );

  test.each(['', ' ', '\n', '\0', '\u001f', '\u2028', '|'])(
    'has no match across fields joined by %j',
    joint => {
      expect(search(`you${joint}谢`)).toEqual([]);
      expect(search(`谢谢${joint}xie`)).toEqual([]);
      expect(search(`you${joint}xie`)).toEqual([]);
    },
  );

  test.each(['a', 'ni3', '한', '\u0323\u0301', 'a ', '\ud800'])(
    'has no match for a megabyte of %j',
    unit => expect(search(unit.repeat(1e6 / unit.length))).toEqual([]),
  );

  test('finds a query padded with any amount of space', () => {
    const padded = ['', 'thank', 'you', ''].join(' \n'.repeat(10_000));
    expect(search(padded)).toEqual(['Thank you']);
  });
});

test.each([
  ['Korean', '뷁'.repeat(500).normalize('NFD')],
  ['emoji', '😀'.repeat(500)],
  ['tone digits', 'a1'.repeat(250)],
])('the longest phrase of %s finds itself', (_, text) => {
  const rows = [rowOf('#', '#', text, 'zh-Hans')];
  expect(filterByQuery(rows, text, 'zh-Hans')).toEqual(rows);
});

test.each([
  ['뷁'.repeat(500), '뷁'.repeat(2000), 'ko'],
  ['a '.repeat(249) + 'b', 'a1'.repeat(249) + 'bb', 'zh-Hans'],
  ['a1 1 '.repeat(100), 'a11'.repeat(150), 'zh-Hans'],
  ['oh a'.repeat(125), 'oha'.repeat(160), 'ja'],
])(
  'a long query that nearly matches is turned down (%#)',
  (text, query, lang) => {
    const rows = [rowOf(text, text, text, lang)];
    expect(filterByQuery(rows, query, lang)).toEqual([]);
  },
);

test('words of two fields do not make a match', () => {
  const rows = [rowOf('the bill', 'la cuenta')];
  expect(filterByQuery(rows, 'bill the', null)).toEqual(rows);
  expect(filterByQuery(rows, 'bill cuenta', null)).toEqual([]);
});

test('spaces are ignored in a reading only', () => {
  const rows = [rowOf('no table', 'нет стола', 'net stola', 'ru')];
  expect(filterByQuery(rows, 'netstola', 'ru')).toEqual(rows);
  expect(filterByQuery(rows, 'notable', 'ru')).toEqual([]);
});

test.each(['ta\udc00ble', 'ta\ud800ble', 'ta\0ble'])(
  'the query %j loses only what cannot be stored',
  query => {
    const rows = [rowOf('table', 'mesa', null, 'es')];
    expect(filterByQuery(rows, query, null)).toEqual(rows);
  },
);
