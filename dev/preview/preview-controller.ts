import {FakeObservableValue} from '@dev/fakes/fake-observable-value';
import {
  type FakeEnvironment,
  createFakeEnvironment,
} from '@dev/fakes/fake-services';
import {type ScenarioName, applyScenarios} from '@dev/scenarios/scenarios';

/** Owns the preview's phone and node. The panel and, as `window.preview`, Playwright drive it. */
export class PreviewController {
  environment: FakeEnvironment = createFakeEnvironment();
  /** Identifies the running app. `null` while scenarios load before a launch. */
  readonly launchId = new FakeObservableValue<number | null>(null);
  /** The scenarios of the current environment, in order. */
  appliedNames: ScenarioName[] = [];
  private launchCount = 0;

  /** Changes the current phone and node while the app runs. */
  applyScenarios(...names: ScenarioName[]): Promise<void> {
    this.appliedNames.push(...names);
    return applyScenarios(this.environment, ...names);
  }

  /** Launches the app on a new phone and a new node. */
  async resetEnvironment(...names: ScenarioName[]): Promise<void> {
    this.launchId.setValue(null);
    this.environment = createFakeEnvironment();
    this.appliedNames = [];
    await this.applyScenarios(...names);
    this.restartApp();
  }

  /** Launches the app again. The phone and the node keep their state. */
  restartApp(): void {
    this.launchCount += 1;
    this.launchId.setValue(this.launchCount);
  }
}
