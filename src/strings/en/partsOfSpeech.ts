const label = (name: string, explanation: string): { name: string; explanation: string } => ({
  name,
  explanation,
});

export const partsOfSpeech = {
  noun: label(
    'Noun',
    'Names a thing, person, place or idea. It never changes form: particles such as が and を show its role.',
  ),
  pronoun: label(
    'Pronoun',
    'Stands in for a person, thing or place, as 私 and これ do. It is often left out when the context is clear.',
  ),
  number: label(
    'Number',
    'A number or an amount. To count things, it usually takes a counter: 三枚, three flat things.',
  ),
  counter: label(
    'Counter',
    'Follows a number to count one kind of thing. Its sound can change with the number: いっぽん, にほん, さんぼん.',
  ),
  'godan-verb': label(
    'Godan verb (う-verb)',
    'Its last sound shifts when it conjugates: 書く, 書かない, 書きます. Some end in る, such as 帰る.',
  ),
  'ichidan-verb': label(
    'Ichidan verb (る-verb)',
    'Drop る and add the ending: 食べる, 食べない, 食べます.',
  ),
  'irregular-verb': label(
    'Irregular verb',
    'する, 来る and verbs built on them follow neither regular pattern, so learn their forms one by one.',
  ),
  'suru-verb': label(
    'する-verb',
    'Add する to make it a verb: 勉強 is study, and 勉強する is to study.',
  ),
  transitive: label(
    'Transitive',
    'Someone does it to something, usually marked with を: ドアを開ける, to open the door.',
  ),
  intransitive: label(
    'Intransitive',
    'It has no direct object; its subject acts or changes by itself: ドアが開く, the door opens.',
  ),
  'i-adjective': label(
    'い-adjective',
    'Goes straight before a noun, and conjugates by changing its last い: 高い山, 高くない, 高かった.',
  ),
  'na-adjective': label(
    'な-adjective',
    'Takes な before a noun, and だ or です to end a sentence: 静かな町, 町は静かだ.',
  ),
  'no-adjective': label(
    'の-adjective',
    'A noun that describes another noun, joined with の: 本当の話, a true story.',
  ),
  prenominal: label(
    'Before a noun',
    'Only ever comes straight before a noun, and never changes form: この本, 大きな家.',
  ),
  adverb: label(
    'Adverb',
    'Says how, when or how much: ゆっくり話す, to speak slowly. Some can take と or に.',
  ),
  conjunction: label('Conjunction', 'Links sentences or words, as でも (but) and だから (so) do.'),
  interjection: label(
    'Interjection',
    'Said on its own, as a greeting, a reply or a reaction: はい, あっ.',
  ),
  particle: label(
    'Particle',
    'Follows a word or sentence to show its role or the speaker’s attitude.',
  ),
  prefix: label('Prefix', 'Attaches to the front of another word, where the 〜 is.'),
  suffix: label('Suffix', 'Attaches to the end of another word, where the 〜 is.'),
  expression: label('Expression', 'A set phrase, best learned whole.'),
};

export const registers = {
  casual: label('Casual', 'For friends and family. It can sound rude to a stranger or a superior.'),
  formal: label(
    'Formal',
    'For business, speeches and announcements. It sounds stiff among friends.',
  ),
  written: label('Written', 'Found in news, essays and books, and seldom in conversation.'),
  honorific: label(
    'Honorific',
    'Shows respect for the person that you speak to or about. Never use it of yourself.',
  ),
  humble: label(
    'Humble',
    'Shows respect by lowering yourself or your own side. Never use it of the person that you honor.',
  ),
};

/** What a word of a sentence can be, beside a part of speech. */
export const wordLabels = {
  name: { name: 'Name' },
  copula: { name: 'Copula' },
  helper: { name: 'Helping word' },
  pattern: { name: 'Grammar' },
};
