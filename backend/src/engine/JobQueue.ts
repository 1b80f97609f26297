import type { InstalledModel } from '../models/modelFiles';
import { QueueFullError } from './errors';
import type { Batch } from './splitIntoBatches';
import type { TranslationJob } from './TranslationJob';

export interface Task {
  job: TranslationJob;
  batch: Batch;
}

export interface ModelDemand {
  model: InstalledModel;
  /** Counts pending and running batches. */
  batchCount: number;
}

/** One batch in this many goes to the oldest job, so that short jobs cannot starve it. */
const OLDEST_JOB_INTERVAL = 4;

/** Long texts cannot fill the whole queue: a job of one batch may exceed the limit by this factor. */
const SHORT_JOB_LIMIT_FACTOR = 1.25;

/** The incomplete jobs of all models. Within a model, the job with the least work goes first. */
export class JobQueue {
  /** In order of arrival. */
  private jobs: TranslationJob[] = [];
  private readonly taskCountByModel = new Map<string, number>();

  constructor(private readonly maxPendingTokenCount: number) {}

  /** Throws QueueFullError. An empty queue accepts a job of any size. */
  addJob(job: TranslationJob): void {
    const pendingTokenCount = this.jobs.reduce(
      (sum, queuedJob) => sum + queuedJob.pendingTokenCount,
      0,
    );
    const limitFactor = job.pendingBatches.length === 1 ? SHORT_JOB_LIMIT_FACTOR : 1;
    if (
      pendingTokenCount > 0 &&
      pendingTokenCount + job.pendingTokenCount > this.maxPendingTokenCount * limitFactor
    ) {
      throw new QueueFullError();
    }
    this.jobs.push(job);
  }

  takeTask(modelName: string): Task | undefined {
    const jobs = this.listJobs(modelName).filter((job) => job.pendingBatches.length > 0);
    if (jobs.length === 0) return undefined;

    const taskCount = (this.taskCountByModel.get(modelName) ?? 0) + 1;
    this.taskCountByModel.set(modelName, taskCount);
    const job =
      taskCount % OLDEST_JOB_INTERVAL === 0
        ? jobs[0]
        : jobs.reduce((a, b) => (b.pendingTokenCount < a.pendingTokenCount ? b : a));
    const [batch] = job.pendingBatches.splice(0, 1);
    return { job, batch };
  }

  completeTask({ job, batch }: Task, translations: string[]): void {
    job.recordTranslations(batch, translations);
    if (job.incompleteBatchCount > 0) return;
    this.removeJob(job);
    job.resolve(job.translations);
  }

  /** Drops the pending batches of `job`. The results of its running batches are ignored. */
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
    for (const { model, incompleteBatchCount } of this.jobs) {
      const batchCount = (demandsByModel.get(model.name)?.batchCount ?? 0) + incompleteBatchCount;
      demandsByModel.set(model.name, { model, batchCount });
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
