import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { DeviceTimePicker } from '@/components/timePicker/DeviceTimePicker';
import { createDeviceServices } from '@/services/createDeviceServices';
import { registerPlaybackTask } from '@/services/player/setUpTrackPlayer';
import { createStore } from '@/store/createStore';
import { appLaunched } from '@/store/lifecycle/actions';
import { name as appName } from './app.json';

// The store lives outside React: playback, notifications and watch messages run with no screen mounted.
const store = createStore(createDeviceServices());
const nativeViews = { TimePicker: DeviceTimePicker };

function Root() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App store={store} nativeViews={nativeViews} />
        </SafeAreaProvider>
    );
}

AppRegistry.registerComponent(appName, () => Root);
registerPlaybackTask();
store.dispatch(appLaunched());
