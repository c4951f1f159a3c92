#!/bin/sh
# Makes a render last as long as its recording, so that a test can interrupt it.
exec ffmpeg -re "$@"
