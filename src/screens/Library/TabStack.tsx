import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { TabStackParams } from './routes';

const Stack = createNativeStackNavigator<TabStackParams>();

export function TabStack({ rootComponent }: { rootComponent: ComponentType }) {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="TabRoot" component={rootComponent} />
        </Stack.Navigator>
    );
}
