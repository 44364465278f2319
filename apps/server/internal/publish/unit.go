package publish

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"go.yaml.in/yaml/v4"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/validation"
)

// Unit is a part of the content directory that is published atomically.
type Unit struct {
	// Name is the path of its file or directory, relative to the content directory.
	Name string
	// Problems names the file and field of each error. A unit that has any is not published.
	Problems []string

	rootDirectory string
	route         string
	body          any
	pathBySha256  map[string]string
}

func newUnit(rootDirectory, name, route string) *Unit {
	return &Unit{Name: name, rootDirectory: rootDirectory, route: route, pathBySha256: map[string]string{}}
}

func (u *Unit) addProblem(path, format string, args ...any) {
	u.Problems = append(u.Problems, path+": "+fmt.Sprintf(format, args...))
}

func (u *Unit) hasFile(path string) bool {
	_, err := os.Stat(filepath.Join(u.rootDirectory, path))
	return !errors.Is(err, fs.ErrNotExist)
}

// readFile gives a WebVTT or JSON file the same bytes whichever editor saved it. The YAML decoder
// does that by itself.
func (u *Unit) readFile(path string) ([]byte, error) {
	data, err := fs.ReadFile(os.DirFS(u.rootDirectory), path)
	if err != nil || !slices.Contains([]string{".vtt", ".json"}, filepath.Ext(path)) {
		return data, err
	}
	data, _, err = transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), data)
	return bytes.ReplaceAll(data, []byte("\r\n"), []byte("\n")), err
}

// decodeYAML reports whether the file could be parsed at all.
func (u *Unit) decodeYAML(path string, target any) bool {
	data, err := u.readFile(path)
	if err != nil {
		u.addProblem(path, "%v", errors.Unwrap(err))
		return false
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	err = decoder.Decode(target)
	if loadErrors, ok := errors.AsType[*yaml.LoadErrors](err); ok {
		for _, fieldError := range loadErrors.Errors {
			u.addProblem(path, "%v", fieldError)
		}
	} else if errors.Is(err, io.EOF) {
		u.addProblem(path, "file is empty")
		return false
	} else if err != nil {
		u.addProblem(path, "%v%s", err, quoteFailedLine(data, err))
		return false
	}
	var remainder any
	if err := decoder.Decode(&remainder); remainder != nil || (err != nil && !errors.Is(err, io.EOF)) {
		u.addProblem(path, "file continues after a --- or ... line, expected one YAML document")
	}
	return true
}

// quoteFailedLine makes a tab or a no-break space visible, which the parser's message does not name.
func quoteFailedLine(data []byte, err error) string {
	lines := strings.Split(string(data), "\n")
	loadError, ok := errors.AsType[*yaml.LoadError](err)
	if !ok || loadError.Mark.Line < 1 || loadError.Mark.Line > len(lines) {
		return ""
	}
	return fmt.Sprintf(", in %.60q", lines[loadError.Mark.Line-1])
}

func (u *Unit) checkFields(path, fieldPrefix string, value any) {
	for _, violation := range validation.ListViolations(value) {
		u.addProblem(path, "%s%s", fieldPrefix, violation)
	}
}

// setBody also applies the limits of the API, so that a dry run finds what the server would refuse.
func (u *Unit) setBody(body any) {
	u.body = body
	if len(u.Problems) == 0 {
		u.checkFields(u.Name, "", body)
	}
}

func decodeList[Item any](unit *Unit, path string) []Item {
	var items []Item
	unit.decodeYAML(path, &items)
	for index, item := range items {
		unit.checkFields(path, fmt.Sprintf("[%d].", index), item)
	}
	return items
}

// addMedia registers the file at path for upload. Its content type must start with typePrefix.
func (u *Unit) addMedia(path, typePrefix string) model.MediaFile {
	if !u.hasFile(path) {
		u.addProblem(path, "file is missing")
		return model.MediaFile{}
	}
	data, err := u.readFile(path)
	if err != nil {
		u.addProblem(path, "%v", err)
		return model.MediaFile{}
	}
	file, err := media.Inspect(bytes.NewReader(data), int64(len(data)))
	if err == nil && !strings.HasPrefix(file.ContentType, typePrefix) {
		err = fmt.Errorf("file has type %s, expected %s", file.ContentType, typePrefix)
	}
	if err != nil {
		u.addProblem(path, "%v", err)
		return model.MediaFile{}
	}
	file.Sha256 = computeSha256(data)
	u.pathBySha256[file.Sha256] = path
	return file
}

// isGenerated reports whether the generator wrote the current bytes of the file at path.
func (u *Unit) isGenerated(path, sha256Hex string) bool {
	manifestPath := filepath.ToSlash(filepath.Join(filepath.Dir(path), "generated.json"))
	if !u.hasFile(manifestPath) {
		return false
	}
	var fileByName map[string]generatedFile
	data, err := u.readFile(manifestPath)
	if err == nil {
		err = json.Unmarshal(data, &fileByName)
	}
	if err != nil {
		u.addProblem(manifestPath, "%v", err)
	}
	return fileByName[filepath.Base(path)].Sha256 == sha256Hex
}

// addTrack registers basePath.mp3, with the timing in basePath.vtt if that belongs to this audio.
func (u *Unit) addTrack(basePath string) model.AudioTrack {
	audioPath, timingPath := basePath+".mp3", basePath+".vtt"
	file := u.addMedia(audioPath, "audio/")
	track := model.AudioTrack{File: file, IsSynthesized: u.isGenerated(audioPath, file.Sha256)}
	if !u.hasFile(timingPath) {
		return track
	}
	timing, err := u.readFile(timingPath)
	if err != nil {
		u.addProblem(timingPath, "%v", err)
	}
	if track.IsSynthesized || !u.isGenerated(timingPath, computeSha256(timing)) {
		track.Timing = new(string(timing))
	}
	return track
}

func (u *Unit) addVideo(basePath string) *model.Video {
	if !u.hasFile(basePath + ".mp4") {
		return nil
	}
	video := &model.Video{File: u.addMedia(basePath+".mp4", "video/")}
	if u.hasFile(basePath + ".vtt") {
		video.Captions = new(u.addMedia(basePath+".vtt", "text/vtt"))
	}
	return video
}

func computeSha256(data []byte) string {
	return fmt.Sprintf("%x", sha256.Sum256(data))
}
