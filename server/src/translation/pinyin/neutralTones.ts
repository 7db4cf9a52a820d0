/** Words whose last syllable has the neutral tone. A lookaround excludes a false word boundary. */
const NEUTRAL_FINAL_WORDS = `
  朋友 先生(?![产下]) 学生(?![活物]) 姑娘 丈夫 大夫 护士 师傅 亲戚 媳妇 闺女 女婿 爱人 老婆 老爷 姥爷 姐夫 妹夫 亲家 徒弟 裁缝 木匠
  眼睛 耳朵 眉毛 嘴巴 下巴 尾巴 脑袋 屁股 胳膊 指甲 骨头 舌头 指头 拳头 唾沫 咳嗽 疙瘩 哆嗦 痢疾 疟疾 膏药 哈欠 呼噜 恶心
  石头 木头 枕头 馒头 罐头 里头 外头 玻璃 窗户 钥匙 衣服 衣裳 行李 戒指 首饰 抽屉 帐篷 扫帚 灯笼 风筝 喇叭 口袋 棉花 包袱
  葡萄 核桃 石榴 萝卜 蘑菇 豆腐 芝麻 甘蔗 粮食 点心(?![慌脏]) 烧饼 月饼 馄饨 庄稼 骆驼 狐狸 苍蝇 牲口 刺猬 玫瑰 月亮 云彩
  时候 早上 晚上 名字 事情 消息 意思 关系 东西(?![方部南]) 地方(?![政性]) 生意(?!外) 买卖(?![双合]) 价钱 主意 脾气 运气 力气 福气 记性 岁数 功夫 工夫 故事 笑话 规矩 动静 部分 知识 态度 位置 味道 招牌 队伍
  明白 清楚 舒服 漂亮 厉害 便宜 麻烦 客气 热闹 暖和 凉快 结实 老实 踏实 糊涂 迷糊 模糊 马虎 困难 活泼 宽敞 大方(?![向案]) 勤快 痛快 利索 聪明
  喜欢 认识 告诉 休息 收拾 打听 打扮 打算 招呼 耽误 照顾 嘱咐 欺负 在乎 讲究 凑合 对付 折腾 伺候 答应 张罗
  (?<=[有没挺很])精神(?![病科疾分障压]) 哪个 [这那哪家心夜]里 [前后左右里外上下东西南北]边(?![境界]) [身脸手腿脚背路桌床墙]上(?![午班])
`
  .trim()
  .split(/\s+/);

/** Kinship terms and the verbs of "have a look" repeat one syllable; adverbs (慢慢) keep the tone. */
const REDUPLICATED_SYLLABLES =
  '爸妈哥姐弟妹爷奶叔伯姑舅婶姥公婆娃宝太星谢看听说试尝想问坐走等歇聊逛找摸查算猜量闻揉动痒润擦按拍洗';

const NEUTRAL_TONE = new RegExp(
  [
    ...NEUTRAL_FINAL_WORDS,
    ...[...REDUPLICATED_SYLLABLES].map((syllable) => syllable.repeat(2)),
    '[对来差了怪舍]不(?=[起及多得])',
    '(?<=[咽吞吃喝抬举站蹲喘尿拉咳说想看听拿弯伸睁张])不(?=[上下起出进开动])', // 咽不下去
    '(?<!一)(?<verb>\\p{L})[不一](?=\\k<verb>)', // 疼不疼, 看一看
    '(?<!一)起来',
  ].join('|'),
  'gu',
);

/** The offsets in `text` of the syllables that lose their tone. */
export function findNeutralToneOffsets(text: string): Set<number> {
  return new Set(
    [...text.matchAll(NEUTRAL_TONE)].map((match) => match.index + match[0].length - 1),
  );
}
