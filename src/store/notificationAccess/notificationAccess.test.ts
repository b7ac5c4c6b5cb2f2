import { launchWithSongs } from '@dev/testing/tracks';
import { resolveNotificationProblem } from './thunks';

test.each([
    ['undetermined', 'getAccess'],
    ['denied', 'openNotificationSettings'],
    ['inexact', 'openAlarmSettings'],
] as const)('resolving the problem %s does not reject if %s fails', async (problem, methodName) => {
    const { store, services } = await launchWithSongs([]);
    services.notifications[methodName] = () => Promise.reject(new Error('No activity'));

    await expect(store.dispatch(resolveNotificationProblem(problem))).resolves.toBeUndefined();
});
