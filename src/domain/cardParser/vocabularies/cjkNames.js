import { createVocabulary } from './createVocabulary.js';
import { JAPANESE_FAMILY_NAME_LIST } from './generated/japaneseFamilyNames.js';

const CHINESE_FAMILY_NAMES = `
  王李张張刘劉陈陳杨楊黄黃赵趙吴吳周徐孙孫马馬朱胡郭何高林罗羅郑鄭梁谢謝宋唐许許韩韓冯馮邓鄧曹彭曾肖蕭萧田董袁
  潘于蒋蔣蔡余杜叶葉程苏蘇魏吕呂丁任沈姚卢盧姜崔钟鍾鐘谭譚陆陸汪范金石廖贾賈夏韦韋付傅方白邹鄒孟熊秦邱江尹薛
  闫閻段雷侯龙龍史陶黎贺賀顾顧毛郝龚龔邵万萬钱錢严嚴覃武戴莫孔向汤湯洪赖賴庄莊游詹施柯翁颜顏温溫康纪紀连連简簡
  童倪俞章阮卓古涂凌梅易常乔喬文殷葛聂齐齊鲁魯伍毕岳辛甘包关關欧歐柳饶饒蓝藍尤巫`;

const KOREAN_FAMILY_NAMES = `
  김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민진나지엄채원천방공현함변염여추
  도소석선설마길연위표명기반왕금옥육인맹제모탁국어은편용`;

/** Family names of one character. */
export const SHORT_FAMILY_NAMES = new Set(
  `${CHINESE_FAMILY_NAMES}${KOREAN_FAMILY_NAMES}森原関堀辻東南西岡谷島星`.replace(/\s/g, ''),
);

/** Family names of two or three characters. */
export const LONG_FAMILY_NAMES = createVocabulary(
  `${JAPANESE_FAMILY_NAME_LIST} 欧阳 歐陽 司马 司馬 诸葛 諸葛 上官 张简 張簡 남궁 황보 제갈 선우`,
);

/** The second character of most Japanese family names. */
export const JAPANESE_FAMILY_NAME_PATTERN =
  /^.[田藤川山野本村井木原島崎沢澤谷口岡林橋松下上中部辺邊内尾浦永瀬池石西森宮戸垣坂塚]/;
