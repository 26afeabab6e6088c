export {DEFAULT_CHUNK_SIZE, type Job} from './job';
export {commitJob, finishJobs, startJob} from './runJob';
