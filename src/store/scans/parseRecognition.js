import { parseScan } from '../../domain/cardParser/parseScan';
import { selectEvent } from '../events/eventCache';
import { selectUser } from '../session/sessionSlice';

/** Parses a capture. A phone number without a country is read in the event's, else in the profile's. */
export const parseRecognition = (recognition, eventId) => (dispatch, getState) => {
  const event = selectEvent(getState(), eventId);
  return parseScan(recognition, {
    defaultCountry: event?.country || selectUser(getState()).region,
    eventName: event?.name,
  });
};
