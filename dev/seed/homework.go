package main

import "context"

func seedHomework(context.Context, *School) error { return nil }
