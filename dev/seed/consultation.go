package main

import "context"

func seedConsultations(context.Context, *School) error { return nil }
