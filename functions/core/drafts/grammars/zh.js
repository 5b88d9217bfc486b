import { createRuleGrammar } from './createRuleGrammar.js';

const TIME = '(?:明天|今天|会后|尽快|月底前?|[下本这]?周[一二三四五]?[前内]?|下个?月)?';

export const zh = createRuleGrammar({
  language: 'zh',
  pronounRewrites: [
    [/(?:[他她]们|对方)的?公司|[他她]们/g, '贵公司'],
    [/(?<![其吉])[他她](?!人)|对方/g, '您'],
  ],
  topic: {
    leadIn: /^(?:我们)?(?:聊了|聊到|谈了|谈到|讨论了|关于)/,
    rules: [
      [
        'recipientStatement',
        /^(?:您|贵公司)?(?:正在|在找|想要?|需要|计划|打算|希望|对.+[感有]兴趣)/,
      ],
      [
        'note',
        /[了吗很太没想，]|不(?![锈动良同])|已经|觉得|正在|(?<![主需重摘纪概])要(?![求点素])/,
      ],
    ],
  },
  step: {
    rewrites: [[/^(?:我(?:会|要|将|来|需要|答应)?(?![们司方])|需要|记得|要)/, '']],
    rules: [
      ['recipientAction', /^(?:您|贵公司)/],
      ['proposal', new RegExp(`^${TIME}(?:[和跟与]您)?(?:约|预约|安排|拜访|见面)`)],
      [
        'promise',
        new RegExp(
          `^${TIME}(?=发(?![布票展])|寄|把|给|向|提供|分享|介绍|准备|整理|确认|联系|跟进|回复|邀请)`,
        ),
        // After 我会, a date takes 在.
        (time) => (['', '尽快'].includes(time) ? time : `在${time}`),
      ],
      ['sentence', /^我[们司方]/],
    ],
  },
  terms: {
    meeting: '演示, 会议, 开会, 见面, 通话, 拜访, 面试, 咖啡, 参观',
    delivery: '发(?![布票展]), 寄, 提供, 分享',
    jobApplication: '[发投].*简历',
    day: '[明今]天(?:[上下]午)?前?',
    week: '[下本这]周[一二三四五]?[前内]?',
  },
  eventPhrases: [[/./, '在$&']],
});
