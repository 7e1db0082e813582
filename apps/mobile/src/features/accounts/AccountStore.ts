import type { Credentials } from '@ride/core/accounts/account';
import { makeAutoObservable, observableRef } from 'mobx';
import type { AppDependencies } from '../../platform/AppDependencies';
import { subscribeToForeground } from '../../platform/AppLifecycle';
import { SignedInAccount, type SignedInAccountDependencies, type SignOutReason } from './SignedInAccount';

type AccountStoreDependencies = SignedInAccountDependencies &
  Pick<AppDependencies, 'appLifecycle' | 'networkMonitor' | 'databaseStorage' | 'fileStorage'>;

type AccountState =
  | { status: 'loading' | 'keychainUnreadable' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; signedInAccount: SignedInAccount }
  // The server has deleted the account. The phone deletes its copy once the database is closed.
  | { status: 'erasing' | 'erasureFailed'; accountId: string };

/** The screen that follows sign-in, before the tabs. */
export type SetupRouteName = 'FirstHorse' | 'ResetPassword';

/** Holds who is signed in on this phone. */
export class AccountStore {
  state: AccountState = { status: 'loading' };
  setupRouteName: SetupRouteName | null = null;

  constructor(private readonly dependencies: AccountStoreDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      state: observableRef,
    });
  }

  /** Refreshes now, and after each reconnection and return to the foreground. Returns the function that stops. */
  start(): () => void {
    const { appLifecycle, networkMonitor } = this.dependencies;
    const startRefresh = () => void this.refreshState();
    const unsubscribers = [
      subscribeToForeground(appLifecycle, startRefresh),
      networkMonitor.subscribe(startRefresh),
    ];
    startRefresh();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Reads the keychain if that has not succeeded yet, then fetches the account. */
  async refreshState(): Promise<void> {
    if (this.isKeychainPending()) await this.loadCredentials();
    if (this.state.status !== 'signedIn' || !this.dependencies.networkMonitor.isOnline()) return;
    // When the server is unreachable, the cached account stays in use.
    await Promise.allSettled([this.state.signedInAccount.refreshAccount()]);
  }

  async signIn(credentials: Credentials, setupRouteName: SetupRouteName | null = null): Promise<void> {
    await this.dependencies.tokenStorage.save(credentials);
    this.setSetupRouteName(setupRouteName);
    this.setSignedIn(credentials);
    void this.refreshState();
  }

  setSetupRouteName(setupRouteName: SetupRouteName | null): void {
    this.setupRouteName = setupRouteName;
  }

  /** Call it when the account's database has been closed. It does nothing unless the account was deleted. */
  async eraseDeletedAccount(): Promise<void> {
    if (this.state.status !== 'erasing' && this.state.status !== 'erasureFailed') return;
    const { accountId } = this.state;
    try {
      await this.dependencies.fileStorage.deleteDirectory(accountId);
      await this.dependencies.databaseStorage.delete(accountId);
      await this.dependencies.tokenStorage.clear();
      this.setState({ status: 'signedOut', reason: 'deleted' });
    } catch {
      this.setState({ status: 'erasureFailed', accountId });
    }
  }

  private isKeychainPending(): boolean {
    return this.state.status === 'loading' || this.state.status === 'keychainUnreadable';
  }

  private async loadCredentials(): Promise<void> {
    const [result] = await Promise.allSettled([this.dependencies.tokenStorage.load()]);
    // An overlapping read may have finished first.
    if (!this.isKeychainPending()) return;
    if (result.status === 'rejected') {
      this.setState({ status: 'keychainUnreadable' });
    } else if (result.value === null) {
      this.setState({ status: 'signedOut', reason: null });
    } else if (result.value.isErasurePending) {
      this.setState({ status: 'erasing', accountId: result.value.account.id });
      await this.eraseDeletedAccount();
    } else {
      this.setSignedIn(result.value);
    }
  }

  private setSignedIn(credentials: Credentials): void {
    const accountId = credentials.account.id;
    const signedInAccount = new SignedInAccount(this.dependencies, credentials, (reason) =>
      this.setState(
        reason === 'deleted' ? { status: 'erasing', accountId } : { status: 'signedOut', reason },
      ),
    );
    this.setState({ status: 'signedIn', signedInAccount });
  }

  private setState(state: AccountState): void {
    this.state = state;
  }
}
