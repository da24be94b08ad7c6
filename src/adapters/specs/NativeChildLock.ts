import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Whether Guided Access (iOS) or lock task mode (Android) is on. */
  isEnabled(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ChildLock');
