import { getTextDirection } from '@metwell/core/languages';
import { buildNetwork } from '@metwell/core/network/buildNetwork';
import { computeInsights, countByCompany } from '@metwell/core/network/computeInsights';
import { findBridges } from '@metwell/core/network/findBridges';
import { getAffiliationName } from '@metwell/core/network/getAffiliationName';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';

import { hasMissingLetters } from '../../../renderers/fonts/missingLetters.js';
import { buildActionTable } from './buildActionTable.js';
import { buildCharts } from './buildCharts.js';
import { buildCompanyTable } from './buildCompanyTable.js';
import { buildContactTable } from './buildContactTable.js';
import { buildOrbit } from './buildOrbit.js';
import { buildKeyFigures, buildSummary } from './buildOverview.js';
import { createReportFormatter } from './createReportFormatter.js';

const joinParts = (parts) => compact(parts).join(' · ');

/** Office refuses a file whose XML holds a control character, a lone surrogate or a noncharacter. */
function sanitizeText(value) {
  if (typeof value !== 'string') return undefined;
  return value.replace(/[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\p{Noncharacter_Code_Point}]+/gu, ' ').normalize();
}

/** The first word of the cover or the tables that a PDF has no font for, or null. */
function findUnprintableWord({ cover, tables }) {
  const rows = tables.flatMap((table) => table.rows);
  const texts = [Object.values(cover), rows.map(({ cells, remark }) => [cells, remark])];
  const text = compact(texts.flat(Infinity)).find(hasMissingLetters);
  return text?.split(' ').find(hasMissingLetters) ?? null;
}

function buildCover({ scope, author, currentTime, getName, formatter }, event) {
  const { t, formatDateRange, formatLongDate } = formatter;
  const eventDates =
    event?.startDate && formatDateRange(event.startDate, event.endDate || event.startDate);
  return {
    kind: t('kind'),
    title: getName(scope.kind, scope.id) || t('title'),
    subtitle: joinParts([event?.city, eventDates]),
    authorLabel: t('preparedBy'),
    authorName: author.name ?? '',
    authorRole: joinParts([author.title, author.company]),
    date: formatLongDate(currentTime),
  };
}

/**
 * Builds everything that a report shows, translated and formatted. The file renderers and the
 * app's preview only lay it out. A table is `{ id, title, columns, rows }`; a row has `cells`, each
 * a main line and an optional second line, and a `remark` that spans the row.
 *
 * @param {object} data the result of `readReportData`
 * @param {object} options `scope`, `includeNotes`, `locale`, `timeZone`, `author`, `currentTime`
 */
export async function buildReportModel(data, options) {
  const { scope, locale, timeZone, currentTime } = options;
  const formatter = createReportFormatter(locale, timeZone);
  const records = { eventsById: keyBy(data.events, 'id'), groupsById: keyBy(data.groups, 'id') };
  const getName = (kind, id) => getAffiliationName({ kind, id }, records);
  const network = buildNetwork({ ...data, ...records, currentTime });
  const insights = computeInsights(network, { currentTime, getMonthKey: formatter.getMonthKey });
  const context = {
    ...options,
    data,
    network,
    insights: {
      ...insights,
      byCompany: countByCompany(network),
      byEvent: insights.byEvent.filter(({ key }) => getName('event', key)),
    },
    bridges: await findBridges(network, { dismissedSuggestions: data.dismissedSuggestions }),
    formatter,
    getName,
  };
  const tables = [
    buildCompanyTable(context),
    buildActionTable(context),
    buildContactTable(context),
  ];

  const model = {
    locale,
    direction: getTextDirection(locale),
    cover: buildCover(context, scope.kind === 'event' ? records.eventsById[scope.id] : null),
    summary: buildSummary(context),
    keyFigures: buildKeyFigures(context),
    charts: buildCharts(context),
    orbit: buildOrbit(context),
    tables: tables.filter(({ rows }) => rows.length > 0),
  };
  return cloneDeepWith({ ...model, unprintableWord: findUnprintableWord(model) }, sanitizeText);
}
