import isEqual from 'lodash/isEqual';
import { Platform } from 'react-native';

import { getKeyPairStorageKey } from '../../domain/encryption/deviceKeys';
import { callFunction } from '../../services/callFunction';
import { readDevices } from '../../services/messageService';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { loadLocalDevice, replaceLocalDevice } from './localDevice';

function getDeviceModel() {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.constants?.Model ?? '';
}

/** Publishes this device's key, or a new one if it has been removed. Resolves to the device. */
export const registerDevice =
  () =>
  async (dispatch, getState, { firebase }) => {
    const publishKey = ({ publicKey }) =>
      callFunction(firebase, 'registerDevice', {
        publicKey,
        platform: Platform.OS,
        model: getDeviceModel(),
      });

    const localDevice = await dispatch(loadLocalDevice());
    if (!(await publishKey(localDevice)).isRemoved) return localDevice;
    const newDevice = await dispatch(replaceLocalDevice());
    await publishKey(newDevice);
    return newDevice;
  };

/** Resolves to the user's active devices, of which this one has `isCurrent`. */
export const listOwnDevices =
  () =>
  async (dispatch, getState, { firebase }) => {
    const localDevice = await dispatch(registerDevice());
    const { devices } = await callFunction(firebase, 'listDevices');
    return devices.map((device) => ({ ...device, isCurrent: device.id === localDevice.id }));
  };

export const deleteDeviceKey =
  (userId) =>
  (dispatch, getState, { adapters }) =>
    adapters.secureStorage.removeItem(getKeyPairStorageKey(userId));

/** A member's published devices as last downloaded, or undefined. */
export const selectMemberDevices = (state, userId) =>
  selectLocalRecord(state, 'memberDevices', userId)?.devices;

export const cacheMemberDevices = (userId, devices) => async (dispatch, getState) => {
  if (isEqual(devices, selectMemberDevices(getState(), userId))) return;
  await dispatch(saveLocalRecords('memberDevices', [{ id: userId, devices }]));
};

export const downloadMemberDevices =
  (userId) =>
  async (dispatch, getState, { firebase }) => {
    const devices = await readDevices(firebase, userId);
    await dispatch(cacheMemberDevices(userId, devices));
    return devices;
  };
