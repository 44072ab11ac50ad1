export { useJob } from './hooks/useJob';
export { useJobList } from './hooks/useJobList';
export { withJob, type JobPageProps } from './components/withJob';
export { PhotoViewer } from './components/viewer/PhotoViewer';
