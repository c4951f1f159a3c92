package main

import "context"

func seedRecordings(context.Context, *School) error { return nil }
