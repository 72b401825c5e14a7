import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { LRUCache } from 'lru-cache';
import { getOccurrenceId, touchesRange } from '../../../rules/occurrences.js';
import {
  addDays,
  addMinutes,
  countDays,
  countMinutes,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';
import { advanceAnchor, listRuleDates } from './ruleDates.js';

const memoizeByArguments = compute =>
  memoize(compute, (...values) => values.join());

const MAX_CACHED_INSTANTS = 20000;

// Every read converts the same stored starts and ends.
const getWallClockCache = memoize(
  timeZone =>
    new LRUCache({
      max: MAX_CACHED_INSTANTS,
      memoMethod: instant => ({
        date: toLocalDate(instant, timeZone),
        time: toLocalTime(instant, timeZone),
      }),
    }),
);

/**
 * Turns periods and exceptions into occurrences in one time zone. Its own caches
 * have no bound, so create one for each request.
 */
export class Calendar {
  #listRuleDates = memoizeByArguments(listRuleDates);
  #addDays = memoizeByArguments(addDays);
  #toInstant = memoizeByArguments((date, time) =>
    toInstant(date, time, this.timeZone),
  );
  #toWallClock = memoize(instant =>
    getWallClockCache(this.timeZone).memo(instant),
  );

  /** An end at exactly midnight doesn't touch the next date. */
  #countNights = memoize(plan => {
    const end = this.#toWallClock(plan.end);
    const dayCount = countDays(this.getDate(plan.start), end.date);
    return end.time === '00:00' ? Math.max(0, dayCount - 1) : dayCount;
  });

  constructor(timeZone) {
    this.timeZone = timeZone;
  }

  getDate(instant) {
    return this.#toWallClock(instant).date;
  }

  /** Returns the `{ start, end }` on `date` with the wall-clock times of `plan`. */
  moveTimes(plan, date) {
    const planStart = this.#toWallClock(plan.start);
    if (date === planStart.date) {
      return { start: plan.start, end: plan.end };
    }
    const planEnd = this.#toWallClock(plan.end);
    const start = this.#toInstant(date, planStart.time);
    const end = this.#toInstant(
      this.#addDays(date, countDays(planStart.date, planEnd.date)),
      planEnd.time,
    );
    // A clock change can leave no time between the two wall-clock times.
    return end > start
      ? { start, end }
      : { start, end: addMinutes(start, countMinutes(plan.start, plan.end)) };
  }

  /** Lists the dates `from` through `to` on which an occurrence of `period` starts. */
  listStartDates(period, from, to) {
    const anchorDate = this.getDate(period.start);
    const { recurrence } = period;
    if (!recurrence) {
      return anchorDate >= from && anchorDate <= to ? [anchorDate] : [];
    }
    const firstDate = max([from, anchorDate, period.firstDate]);
    const lastDate = min([to, period.lastDate]);
    if (firstDate > lastDate) {
      return [];
    }
    const nearAnchorDate = advanceAnchor(recurrence, anchorDate, firstDate);
    return this.#listRuleDates(recurrence, nearAnchorDate, firstDate, lastDate);
  }

  /** Returns the occurrence that the rule gives on `ruleDate`, as changed, or null. */
  findOccurrence({ periods, exceptions = [] }, ruleDate) {
    const exception = exceptions.find(each => each.ruleDate === ruleDate);
    if (exception) {
      return this.#expandException(exception);
    }
    const period = periods.find(
      each => this.listStartDates(each, ruleDate, ruleDate).length > 0,
    );
    return period ? this.#expandPeriod(period, ruleDate) : null;
  }

  /**
   * Lists the occurrences that touch the dates `from` through `to`, in order.
   * `replaced` are the exceptions whose original occurrences are left out.
   * Throws a 400 if the periods give more than `limit`.
   */
  listOccurrences(
    { periods, exceptions, replaced = exceptions },
    { from, to, limit = Infinity },
  ) {
    const replacedKeys = new Set(
      replaced.map(each => each.assignmentId + each.ruleDate),
    );
    const startDates = periods.map(period =>
      this.listStartDates(
        period,
        this.#addDays(from, -this.#countNights(period)),
        to,
      ),
    );
    if (sumBy(startDates, 'length') > limit) {
      throw new FieldError('to', 'schedule_too_large', { limit });
    }
    const occurrences = [
      ...exceptions.map(exception => this.#expandException(exception)),
      ...periods.flatMap((period, index) =>
        startDates[index]
          .filter(date => !replacedKeys.has(period.assignmentId + date))
          .map(date => this.#expandPeriod(period, date)),
      ),
    ].filter(occurrence => touchesRange(occurrence, from, to));
    return sortBy(occurrences, ({ start, id }) => start + id);
  }

  #expandPeriod(period, date) {
    const { start, end } = this.moveTimes(period, date);
    const times = { occurrenceStart: start, ruleDate: date, start, end };
    return this.#toOccurrence(period, times, date);
  }

  #expandException(exception) {
    return this.#toOccurrence(
      exception,
      exception,
      this.getDate(exception.start),
    );
  }

  #toOccurrence(plan, { occurrenceStart, ruleDate, start, end }, date) {
    const { assignmentId } = plan;
    return {
      id: getOccurrenceId({ assignmentId, occurrenceStart }),
      orgId: plan.orgId,
      createdAt: plan.createdAt,
      assignmentId,
      occurrenceStart,
      ruleDate,
      start,
      end,
      date,
      endDate: this.#addDays(date, this.#countNights(plan)),
      staffId: plan.staffId,
      staffName: plan.staffName,
      clientIds: plan.clientIds,
      serviceId: plan.serviceId,
      serviceCode: plan.serviceCode,
      serviceName: plan.serviceName,
      siteId: plan.siteId,
      siteName: plan.siteName,
      title: plan.title,
      picture: plan.picture,
      note: plan.note,
      recurrence: plan.recurrence,
      cancelled: Boolean(plan.cancelled),
      groupId: null,
      coworkers: [],
    };
  }
}
