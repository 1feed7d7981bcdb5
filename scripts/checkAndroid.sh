#!/usr/bin/env bash
# Runs every check of the Android app that needs no Android SDK. docs/android.md lists them.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly OUTPUT_DIRECTORY=build/android-check
readonly JUNIT_CLASSPATH=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}

exit_with_error() {
  echo "check:android: $1 See \"Checks\" in docs/android.md." >&2
  exit 1
}

check_prerequisites() {
  local tool jar jars
  for tool in kotlinc ktlint actionlint java xmllint; do
    command -v "$tool" >/dev/null || exit_with_error "$tool is not on PATH."
  done
  IFS=: read -ra jars <<<"$JUNIT_CLASSPATH"
  for jar in "${jars[@]}"; do
    [[ -f $jar ]] || exit_with_error "$jar, an entry of JUNIT_CLASSPATH, does not exist."
  done
}

lint_sources() {
  ktlint --relative 'android/app/src/**/*.kt'
  find android/app/src -name '*.xml' -exec xmllint --noout {} +
  actionlint .github/workflows/*.yml
}

run_jvm_tests() {
  local source sources=() test_classes=()
  local test_jar=$OUTPUT_DIRECTORY/tests.jar
  # A source is Android-free when all its imports are from the Java or Kotlin standard library.
  while read -r source; do
    if awk '/^import / && !/^import (java|javax|kotlin)\./ { exit 1 }' "$source"; then
      sources+=("$source")
    fi
  done < <(find android/app/src/main -name '*.kt')
  while read -r source; do
    sources+=("android/app/src/test/java/$source")
    source=${source%.kt}
    test_classes+=("${source//\//.}")
  done < <(cd android/app/src/test/java && find app -name '*Test.kt')

  kotlinc -Werror -include-runtime -classpath "$JUNIT_CLASSPATH" -d "$test_jar" "${sources[@]}"
  java -classpath "$test_jar:$JUNIT_CLASSPATH" org.junit.runner.JUnitCore "${test_classes[@]}"
}

get_codegen_setting() {
  node --print "require('./package.json').codegenConfig.$1"
}

check_native_modules() {
  local schema=$OUTPUT_DIRECTORY/schema.json
  node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
    --platform android "$schema" "$(get_codegen_setting jsSrcsDir)"
  node node_modules/react-native/scripts/generate-specs-cli.js \
    --platform android --schemaPath "$schema" --outputDir "$OUTPUT_DIRECTORY/codegen" \
    --libraryName "$(get_codegen_setting name)" --libraryType modules \
    --javaPackageName "$(get_codegen_setting android.javaPackageName)"
  npx tsx scripts/android/checkNativeModules.ts "$OUTPUT_DIRECTORY/codegen/java"
}

# The flags are those of React Native's Gradle plugin.
check_release_bundle() {
  local bundle=$OUTPUT_DIRECTORY/index.android.js
  local hermes_platform=linux64-bin
  [[ $(uname) == Darwin ]] && hermes_platform=osx-bin
  npx react-native bundle --platform android --dev false --minify false --entry-file index.ts \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"
  "node_modules/hermes-compiler/hermesc/$hermes_platform/hermesc" \
    -O -w -output-source-map -emit-binary -out "$bundle.hbc" "$bundle"
  npx tsx scripts/android/checkReleaseBundle.ts "$bundle.hbc" "$bundle.map"
}

check_prerequisites
rm -rf "$OUTPUT_DIRECTORY"
mkdir -p "$OUTPUT_DIRECTORY"
lint_sources
run_jvm_tests
check_native_modules
check_release_bundle
