import type { InstalledModel } from '../models/modelFiles';
import { QueueFullError } from './errors';
import { MAX_BATCH_TOKEN_COUNT, type Sentence, type TranslationJob } from './TranslationJob';

export interface Task {
  job: TranslationJob;
  batch: Sentence[];
}

export interface ModelDemand {
  model: InstalledModel;
  /** Counts the pending and the running sentences. */
  tokenCount: number;
}

/** About 10 s of work, so that an accepted request completes before its timeout. */
export const MAX_PENDING_TOKENS_PER_CORE = 35 * MAX_BATCH_TOKEN_COUNT;

/** A job of one batch may exceed the limit by this factor, so long texts cannot exclude it. */
const SHORT_JOB_LIMIT_FACTOR = 1.25;

/** After this many consecutive batches of shorter jobs, the oldest job gets one. */
export const MAX_BYPASS_COUNT = 4;

/** A smaller batch loses more to the runtime's fixed costs than it gains from parallelism. */
const MIN_BATCH_TOKEN_COUNT = 60;

function countPendingTokens(jobs: TranslationJob[]): number {
  return jobs.reduce((sum, job) => sum + job.pendingTokenCount, 0);
}

/** The incomplete jobs of all models. Within a model, the job with the least work goes first. */
export class JobQueue {
  /** In order of arrival. */
  private jobs: TranslationJob[] = [];
  private readonly bypassCountByModel = new Map<string, number>();

  constructor(private readonly coreCount: number) {}

  /** Throws QueueFullError. An empty queue accepts a job of any size. */
  addJob(job: TranslationJob): void {
    const queuedTokenCount = countPendingTokens(this.jobs);
    const limitFactor = job.pendingTokenCount <= MAX_BATCH_TOKEN_COUNT ? SHORT_JOB_LIMIT_FACTOR : 1;
    const maxTokenCount = this.coreCount * MAX_PENDING_TOKENS_PER_CORE * limitFactor;
    if (queuedTokenCount > 0 && queuedTokenCount + job.pendingTokenCount > maxTokenCount) {
      throw new QueueFullError();
    }
    this.jobs.push(job);
  }

  takeTask(modelName: string): Task | undefined {
    const jobs = this.listJobs(modelName).filter((job) => job.pendingTokenCount > 0);
    if (jobs.length === 0) return undefined;

    const [oldestJob] = jobs;
    const shortestJob = jobs.reduce((a, b) => (b.pendingTokenCount < a.pendingTokenCount ? b : a));
    const bypassCount = this.bypassCountByModel.get(modelName) ?? 0;
    const job = bypassCount < MAX_BYPASS_COUNT ? shortestJob : oldestJob;
    this.bypassCountByModel.set(modelName, job === oldestJob ? 0 : bypassCount + 1);

    // Batches shrink as the work runs out, so that all workers finish at nearly the same time.
    const tokensPerCore = countPendingTokens(jobs) / this.coreCount;
    return { job, batch: job.takeBatch(Math.max(tokensPerCore, MIN_BATCH_TOKEN_COUNT)) };
  }

  completeTask({ job, batch }: Task, translations: string[]): void {
    job.completeBatch(batch, translations);
    if (job.incompleteTokenCount === 0) this.removeJob(job);
  }

  /** Drops the pending sentences of `job`. The results of its running batches are ignored. */
  rejectJob(job: TranslationJob, reason: unknown): void {
    this.removeJob(job);
    job.reject(reason);
  }

  rejectModelJobs(modelName: string, reason: unknown): void {
    for (const job of this.listJobs(modelName)) this.rejectJob(job, reason);
  }

  /** Returns one entry per model that has jobs, starting with the model of the oldest job. */
  listDemands(): ModelDemand[] {
    const demandsByModel = new Map<string, ModelDemand>();
    for (const { model, incompleteTokenCount } of this.jobs) {
      const tokenCount = (demandsByModel.get(model.name)?.tokenCount ?? 0) + incompleteTokenCount;
      demandsByModel.set(model.name, { model, tokenCount });
    }
    return [...demandsByModel.values()];
  }

  private listJobs(modelName: string): TranslationJob[] {
    return this.jobs.filter((job) => job.model.name === modelName);
  }

  private removeJob(job: TranslationJob): void {
    this.jobs = this.jobs.filter((queuedJob) => queuedJob !== job);
  }
}
