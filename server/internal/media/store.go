package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme.
	"gocloud.dev/gcerrors"
)

// ContentType is the media type of every stored file.
const ContentType = "image/jpeg"

// Size selects one of a photo's two files.
type Size string

// The sizes in which a photo is stored.
const (
	SizeOriginal  Size = "original"
	SizeThumbnail Size = "thumbnail"
)

// shardPrefixLength spreads the files over 4,096 directories.
const shardPrefixLength = 3

// Store keeps image files in a directory or an S3-compatible bucket.
type Store struct {
	bucket *blob.Bucket
	// directory is empty for a bucket, whose writes are durable once they return.
	directory string
}

// OpenDirectoryStore opens a Store in directory, creating it if necessary.
func OpenDirectoryStore(directory string) (*Store, error) {
	bucket, err := fileblob.OpenBucket(directory, &fileblob.Options{
		CreateDir:   true,
		DirFileMode: 0o750,
		NoTempDir:   true,
		Metadata:    fileblob.MetadataDontWrite,
	})
	if err != nil {
		return nil, fmt.Errorf("open media directory %q: %w", directory, err)
	}
	return &Store{bucket: bucket, directory: directory}, nil
}

// OpenBucketStore opens a Store at an s3:// URL. Credentials come from the AWS
// SDK's environment variables and files.
func OpenBucketStore(ctx context.Context, bucketURL string) (*Store, error) {
	bucket, err := blob.OpenBucket(ctx, bucketURL)
	if err != nil {
		return nil, fmt.Errorf("open media bucket: %w", err)
	}
	return &Store{bucket: bucket}, nil
}

// Close releases the Store's resources.
func (s *Store) Close() error {
	return s.bucket.Close()
}

// WriteImage stores both files of img. They are durable when it returns.
func (s *Store) WriteImage(ctx context.Context, fileID uuid.UUID, img Image) error {
	for size, data := range map[Size][]byte{SizeOriginal: img.Photo, SizeThumbnail: img.Thumbnail} {
		if err := s.writeFile(ctx, buildKey(fileID, size), data); err != nil {
			return fmt.Errorf("%w: write file %s: %w", ErrStorageUnavailable, fileID, err)
		}
	}
	if err := s.syncFiles(fileID); err != nil {
		return fmt.Errorf("%w: sync file %s: %w", ErrStorageUnavailable, fileID, err)
	}
	return nil
}

// OpenFile returns a reader of one file. The caller closes it.
func (s *Store) OpenFile(ctx context.Context, fileID uuid.UUID, size Size) (*blob.Reader, error) {
	reader, err := s.bucket.NewReader(ctx, buildKey(fileID, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, fmt.Errorf("%w: %s", ErrFileMissing, fileID)
	}
	if err != nil {
		return nil, fmt.Errorf("%w: open file %s: %w", ErrStorageUnavailable, fileID, err)
	}
	return reader, nil
}

// DeleteFiles deletes by prefix, which includes the temporary file of a write
// that a crash interrupted. Deleting an unknown fileID is not an error.
func (s *Store) DeleteFiles(ctx context.Context, fileID uuid.UUID) error {
	objects := s.bucket.List(&blob.ListOptions{Prefix: buildKeyPrefix(fileID)})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("list files of %s: %w", fileID, err)
		}
		err = s.bucket.Delete(ctx, object.Key)
		if err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete file %q: %w", object.Key, err)
		}
	}
}

// writeFile aborts after a failed write. Bucket.WriteAll would keep the partial file.
func (s *Store) writeFile(ctx context.Context, key string, data []byte) error {
	ctx, abort := context.WithCancel(ctx)
	defer abort()
	writer, err := s.bucket.NewWriter(ctx, key, &blob.WriterOptions{ContentType: ContentType})
	if err != nil {
		return err
	}
	if _, err := writer.Write(data); err != nil {
		abort()
		_ = writer.Close() // Close discards the file and reports only the abort.
		return err
	}
	return writer.Close()
}

// syncFiles flushes the files and their directory entries, which fileblob does not do.
func (s *Store) syncFiles(fileID uuid.UUID) error {
	if s.directory == "" {
		return nil
	}
	originalPath := filepath.Join(s.directory, buildKey(fileID, SizeOriginal))
	thumbnailPath := filepath.Join(s.directory, buildKey(fileID, SizeThumbnail))
	for _, path := range []string{originalPath, thumbnailPath, filepath.Dir(originalPath), s.directory} {
		file, err := os.Open(filepath.Clean(path))
		if err != nil {
			return err
		}
		if err := errors.Join(file.Sync(), file.Close()); err != nil {
			return err
		}
	}
	return nil
}

func buildKeyPrefix(fileID uuid.UUID) string {
	name := fileID.String()
	return name[:shardPrefixLength] + "/" + name
}

func buildKey(fileID uuid.UUID, size Size) string {
	return fmt.Sprintf("%s-%s.jpg", buildKeyPrefix(fileID), size)
}
