export { useJobList } from './hooks/useJobList';
export { withJob, type JobPageProps } from './components/withJob';
export { PhotoViewer } from './components/viewer/PhotoViewer';
export { useLocationWatch } from './hooks/useLocationWatch';
export { CameraView } from './components/camera/CameraView';
export { ReasonChips } from './components/ReasonChips';
export { ServicesField } from './components/ServicesField';
export { Thumbnail } from './components/Thumbnail';
