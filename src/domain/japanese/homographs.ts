const setOf = (spellings: string): ReadonlySet<string> => new Set(spellings.split(/\s+/));

/** Kanji between whose everyday readings a voice can only guess, even inside a sentence. */
export const HOMOGRAPHS = setOf(
  `方 何 後 中 間 角 風 空 表 金 実 生 家 他 上 下 辛 開 止 入 描 通 弾 臭 注 汚 一日 十分 上手 下手
  人気 市場 大分 一行 最中 色紙 工夫 生物 寒気 目下 一目 見物 何人 一時`,
);

/** Words of N5 to N3 with a second reading: too great a risk for the word that is being taught. */
export const WORDS_READ_TWO_WAYS = setOf(
  `主 端 対 種 便 綿 札 品 都 音 私 四 七 九 十 零 夜 魚 年 数 場 元 土 印 者 分 組 訳 羽 度 鶏 粉 行 小
  月 文 米 頃 君 形 床 内 日 皆 畳 城 楽 市 人 外 物 時 体 背 辺 嫌 名 布 街 陰 宿 係
  博士 方々 昨日 今日 明日 昨夜 今年 毎年 毎月 一月 三日 二十歳 梅雨 一言 一家 大家 大事 大勢 日中 上下
  左右 悪口 故郷 紅葉 土産 仮名 国境 足跡 宝物 茶道 金色 木綿 半年 夜中 日本 日本人 眼鏡 鶏肉 工場 変化
  人数 顔色 夕飯 この頃 その後 その他 行き先 辺り 主に
  抱く 来る 得る 避ける 吐く 解く 解ける 怒る 行う 包む 温める 温まる 埋める 焦る`,
);
