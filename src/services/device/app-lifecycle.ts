import type {ObservableValue} from './observable-value';

/** `inactive`: visible but not focused, as under a system prompt or in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = ObservableValue<LifecycleState>;
