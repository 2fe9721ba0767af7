import {selectFund, selectFundDetails} from '@store/funds/fundSelectors';
import {recheckFund} from '@store/funds/fundThunks';
import {selectPeople} from '@store/funds/peopleSelectors';
import {createContribution, finishPendingWork, startScenario} from './scenario';

test.each([
  ['fund', selectFund],
  ['people', selectPeople],
])('a Re-check that finds no change keeps the %s object', async (_, select) => {
  const {device, fundId, restartApp} = await startScenario();
  await restartApp({isOnline: false});
  const cachedValue = select(device.state, fundId);

  device.setOnline(true);
  device.dispatch(recheckFund(fundId));
  await finishPendingWork();

  expect(select(device.state, fundId)).toBe(cachedValue);
});

test('a new entry changes no field of the fund details', async () => {
  const {device, fundId, commitAsOrganizer} = await startScenario();
  const details = selectFundDetails(device.state, fundId);

  await commitAsOrganizer([createContribution()]);

  expect(selectFund(device.state, fundId)?.headSeq).toBe(4);
  expect(selectFundDetails(device.state, fundId)).toEqual(details);
});

test('a draft that adds no guest keeps the people object', async () => {
  const {device, fundId, saveOnDevice} = await startScenario();
  const people = selectPeople(device.state, fundId);
  device.setOnline(false);

  await saveOnDevice([createContribution()]);

  expect(selectPeople(device.state, fundId)).toBe(people);
});
