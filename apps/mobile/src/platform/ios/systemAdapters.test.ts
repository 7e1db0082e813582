import type { AlertButton, AppStateStatus } from 'react-native';
import { Emitter } from '../../../dev/fakes/Emitter';
import { FakeAppLifecycle } from '../../../dev/fakes/FakeAppLifecycle';
import { createAppLifecycle } from './createAppLifecycle';
import { createDialogPresenter } from './createDialogPresenter';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPermissionService } from './createPermissionService';
import { formatPickerValue, parsePickerValue } from './pickerValues';

describe('createAppLifecycle', () => {
  it.each<[AppStateStatus[], number]>([
    [['inactive', 'active'], 0],
    [['inactive', 'background', 'inactive', 'active'], 2],
  ])('after the states %j, has notified %d times', (states, expectedCount) => {
    const changes = new Emitter<AppStateStatus>();
    const addEventListener = jest
      .fn()
      .mockImplementation((_type, listener) => ({ remove: changes.subscribe(listener) }));
    const listener = jest.fn();
    createAppLifecycle({ currentState: 'active', addEventListener }).subscribe(listener);

    states.forEach((state) => changes.emit(state));

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('createNetworkMonitor', () => {
  function createMonitor() {
    const states = new Emitter<{ isConnected: boolean | null }>();
    const monitor = createNetworkMonitor({
      configure: jest.fn(),
      addEventListener: (listener) => states.subscribe(listener),
    });
    return { states, monitor };
  }

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const { states, monitor } = createMonitor();

    states.emit({ isConnected });

    expect(monitor.isOnline()).toBe(expected);
  });

  it('turns off the library’s requests to a third-party URL', () => {
    let shouldRun = true;

    createNetworkMonitor({
      configure: ({ reachabilityShouldRun }) => (shouldRun = reachabilityShouldRun()),
      addEventListener: jest.fn(),
    });

    expect(shouldRun).toBe(false);
  });

  it('notifies only when the connectivity changes', () => {
    const { states, monitor } = createMonitor();
    const listener = jest.fn();
    monitor.subscribe(listener);

    [true, false, false, true].forEach((isConnected) => states.emit({ isConnected }));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('createPermissionService', () => {
  it.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
    ['granted', 'granted'],
  ])('maps the library’s status %s to %s', async (nativeStatus, expected) => {
    const service = createPermissionService({
      check: jest.fn().mockResolvedValue(nativeStatus),
      request: jest.fn(),
    });

    expect(await service.getStatus('location')).toBe(expected);
  });
});

describe('createDialogPresenter', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a confirmation after %s to %s', async (label, expected) => {
    const pressButton = (_title: string, _message?: string, buttons?: AlertButton[]) =>
      buttons?.find((button) => button.text === label)?.onPress?.(undefined);
    const dialogs = createDialogPresenter(
      { alert: pressButton },
      { showActionSheetWithOptions: jest.fn() },
      new FakeAppLifecycle(),
    );

    expect(await dialogs.confirm({ title: 'Delete this ride?', confirmLabel: 'Delete' })).toBe(expected);
  });

  it('gives a destructive confirmation the destructive style', () => {
    const alert = jest.fn();
    const dialogs = createDialogPresenter(
      { alert },
      { showActionSheetWithOptions: jest.fn() },
      new FakeAppLifecycle(),
    );

    void dialogs.confirm({ title: 'Delete this ride?', confirmLabel: 'Delete', isDestructive: true });

    expect(alert.mock.calls[0][2]).toMatchObject([{ style: 'cancel' }, { style: 'destructive' }]);
  });

  it.each([
    ['Edit', ['Edit']],
    ['Cancel', []],
  ])('after the menu option %s, has selected %j', (label, expected) => {
    const selectedLabels: string[] = [];
    const dialogs = createDialogPresenter(
      { alert: jest.fn() },
      { showActionSheetWithOptions: ({ options }, onSelect) => onSelect(options.indexOf(label)) },
      new FakeAppLifecycle(),
    );

    dialogs.showMenu({ items: [{ label: 'Edit', onSelect: () => selectedLabels.push('Edit') }] });

    expect(selectedLabels).toEqual(expected);
  });

  it.each([
    [[], 0],
    [[true], 1],
    [[true, false, true], 1],
  ])(
    'after an alert in the background and the foreground states %j, has shown it %d times',
    (states, expectedCount) => {
      const appLifecycle = new FakeAppLifecycle();
      const alert = jest.fn();
      const dialogs = createDialogPresenter(
        { alert },
        { showActionSheetWithOptions: jest.fn() },
        appLifecycle,
      );
      appLifecycle.setInForeground(false);

      void dialogs.showAlert({ title: 'Not everything synced' });
      states.forEach((isInForeground) => appLifecycle.setInForeground(isInForeground));

      expect(alert).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('picker values', () => {
  const cases = [
    ['date', '2027-03-28', '2027-03-28T00:00:00.000Z'],
    ['time', '01:30', '2000-01-01T01:30:00.000Z'],
  ] as const;

  it.each(cases)('parses the %s %s in UTC', (mode, value, instant) => {
    expect(parsePickerValue(mode, value).toISOString()).toBe(instant);
  });

  it.each(cases)('formats the %s %s in UTC', (mode, value, instant) => {
    expect(formatPickerValue(mode, new Date(instant))).toBe(value);
  });
});
