/** A step that stays due until a run that began after its latest request succeeds. */
export class SyncStep {
  private requestCount = 0;
  private servedRequestCount = 0;

  get isDue(): boolean {
    return this.requestCount > this.servedRequestCount;
  }

  request(): void {
    this.requestCount += 1;
  }

  async runIfDue(work: () => Promise<void>): Promise<void> {
    if (this.isDue) {
      const {requestCount} = this;
      await work();
      this.servedRequestCount = requestCount;
    }
  }
}
