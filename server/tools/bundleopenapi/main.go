// Command bundleopenapi merges the files of openapi/ into openapi.yaml.
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const (
	basePath   = "openapi/base.yaml"
	outputPath = "openapi.yaml"
	header     = "# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.\n"

	// Files may share `paths./sites` or `components.schemas`, but no operation or schema below them.
	sharedDepth = 2
)

func main() {
	if err := writeBundle(); err != nil {
		log.Fatal(err)
	}
}

func writeBundle() error {
	paths, err := filepath.Glob("openapi/*.yaml")
	if err != nil {
		return err
	}
	paths = slices.DeleteFunc(paths, func(path string) bool { return filepath.ToSlash(path) == basePath })
	bundle, err := readMapping(basePath)
	if err != nil {
		return err
	}
	for _, path := range paths {
		fragment, err := readMapping(path)
		if err != nil {
			return err
		}
		if err := mergeMappings(bundle, fragment, 0); err != nil {
			return fmt.Errorf("merge %s: %w", path, err)
		}
	}

	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o600)
}

func readMapping(path string) (*yaml.Node, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(content, &document); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	if len(document.Content) == 0 {
		return nil, fmt.Errorf("%s is empty", path)
	}
	return document.Content[0], nil
}

// mergeMappings adds the entries of source to target. A mapping's Content alternates keys and values.
func mergeMappings(target, source *yaml.Node, depth int) error {
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0], entry[1]
		existing := findValue(target, key.Value)
		switch {
		case existing == nil:
			target.Content = append(target.Content, key, value)
		case depth == sharedDepth:
			return fmt.Errorf("%q is already defined in another file", key.Value)
		default:
			if err := mergeMappings(existing, value, depth+1); err != nil {
				return fmt.Errorf("%s: %w", key.Value, err)
			}
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}
