export { useJob } from './hooks/useJob';
export { useJobList } from './hooks/useJobList';
export { withJob, type JobPageProps } from './components/withJob';
export { PhotoViewer } from './components/viewer/PhotoViewer';
export { useLocationWatch } from './hooks/useLocationWatch';
export { CameraView } from './components/camera/CameraView';
export { Thumbnail } from './components/Thumbnail';
