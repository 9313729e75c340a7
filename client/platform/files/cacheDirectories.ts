// Directories inside `FileSystem.cacheDirectory`.

/** Deleted whenever a diary opens. */
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** expo-image-picker and expo-image-manipulator write here. A crash can leave a file behind. */
export const MEDIA_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
