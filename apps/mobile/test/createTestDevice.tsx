import { openClientDatabase } from '@ride/client/database/openClientDatabase';
import type { SqlJsConnection } from '@ride/client/dev/SqlJsConnection';
import { createTestConnection } from '@ride/client/test/createTestDatabase';
import type { Account } from '@ride/core/accounts/account';
import { TEST_INSTANT } from '@ride/core/test/FakeClock';
import { TextInput } from 'react-native';
import { createFakeDevice } from '../dev/fakes/createFakeDevice';
import { FakeRouteMap } from '../dev/fakes/FakeRouteMap';
import { createMemoryStorage } from '../dev/fakes/FakeStorage';
import type { DatePickerProps } from '../src/platform/DatePicker';
import type { PickDocuments } from '../src/platform/PickDocuments';
import type { PickPhoto } from '../src/platform/PickPhoto';
import { buildCredentials } from './buildCredentials';
import { FakeAuthClient } from './FakeAuthClient';

function createMemoryDatabaseStorage() {
  const connections = new Map<string, SqlJsConnection>();
  return {
    connections,
    async open(accountId: string) {
      const connection = connections.get(accountId) ?? (await createTestConnection());
      connections.set(accountId, connection);
      return connection;
    },
    delete: (accountId: string) => Promise.resolve(void connections.delete(accountId)),
  };
}

function TestDatePicker({ label, value, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** A phone in London at TEST_INSTANT, offline and signed out. */
export function createTestDevice() {
  const device = createFakeDevice({
    apiBaseUrl: 'http://127.0.0.1',
    storage: createMemoryStorage(),
    getNowMs: () => Date.parse(TEST_INSTANT),
    timeZone: 'Europe/London',
    send: () => Promise.reject(new TypeError('component tests have no server')),
  });
  device.networkMonitor.setOnline(false);
  return {
    ...device,
    locale: { languageTag: 'en-GB', usesMetricSystem: true },
    databaseStorage: createMemoryDatabaseStorage(),
    pickPhoto: (): ReturnType<PickPhoto> => Promise.resolve(null),
    authClient: new FakeAuthClient(),
    getFontUri: (fontName: string) => `${fontName}.ttf`,
    pickDocuments: (): ReturnType<PickDocuments> => Promise.resolve([]),
    RouteMap: FakeRouteMap,
    DatePicker: TestDatePicker,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A signed-in phone on its trial. Fill `database` before renderApp; the app opens the same SQLite connection. */
export async function createSignedInDevice(accountOverrides: Partial<Account> = {}) {
  const device = createTestDevice();
  const credentials = buildCredentials(accountOverrides);
  await device.tokenStorage.save(credentials);
  const connection = await device.databaseStorage.open(credentials.account.id);
  return { device, connection, database: await openClientDatabase(connection, credentials.account.id) };
}
